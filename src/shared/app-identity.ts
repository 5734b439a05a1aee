export const APP_NAME = 'Tenmark';
export const APP_SLUG = 'tenmark';
export const APP_VERSION = '1.0.0';
export const APP_IDENTIFIER = 'app.tenmark';
export const FULL_ACCESS_PRODUCT_ID = 'app.tenmark.fullaccess';
export const TODAY_URL = `${APP_SLUG}://today`;
export const IOS_WIDGET_NAME = 'CheckInWidget';
