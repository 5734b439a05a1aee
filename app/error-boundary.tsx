import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_NAME } from '@shared/app-identity';
import { Button } from '@shared/ui/button';
import { MessageCard } from '@shared/ui/message-card';
import { Screen, ScreenScrollView } from '@shared/ui/screen';

function RenderErrorScreen({ onReset }: { onReset: () => void }): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen title={APP_NAME}>
            <ScreenScrollView>
                <MessageCard icon={CircleAlert} title={t('errors.renderTitle')} message={t('errors.renderMessage')}>
                    <Button label={t('common.goToToday')} onPress={onReset} />
                </MessageCard>
            </ScreenScrollView>
        </Screen>
    );
}

interface ErrorBoundaryState {
    hasError: boolean;
}

/** Resetting remounts `children`, which restarts navigation at Today. The store is outside and unaffected. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
    state = { hasError: false };

    static getDerivedStateFromError(): ErrorBoundaryState {
        return { hasError: true };
    }

    render(): ReactNode {
        if (!this.state.hasError) return this.props.children;
        return <RenderErrorScreen onReset={() => this.setState({ hasError: false })} />;
    }
}
