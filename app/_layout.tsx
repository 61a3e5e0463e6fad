import { NotificationTaps } from '@/components/notifications/NotificationTaps';
import { DrawerLayout } from '@/components/shell/DrawerLayout';
import { SignInProvider } from '@/components/signIn/SignInProvider';

export default function RootLayout() {
  return (
    <SignInProvider>
      <DrawerLayout />
      <NotificationTaps />
    </SignInProvider>
  );
}
