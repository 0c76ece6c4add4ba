export { TabsLayout as default } from '@/screens/layouts/TabsLayout';

export const unstable_settings = { anchor: '(popular)' };
