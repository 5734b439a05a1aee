import 'react-native';

// Attributes that react-native-web forwards to the DOM. Native views ignore them.
declare module 'react-native' {
    interface ViewProps {
        dir?: 'ltr' | 'rtl';
        lang?: string;
        inert?: boolean;
    }
}
