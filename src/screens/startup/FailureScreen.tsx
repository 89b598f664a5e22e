import type { ComponentProps } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';

/** A failure that replaces the whole app. `children` are its actions. */
export function FailureScreen({ children, ...messageProps }: ComponentProps<typeof EmptyState>) {
  return (
    <Screen>
      <ScreenScrollView bottomInset={0}>
        <EmptyState {...messageProps} />
      </ScreenScrollView>
      <ScreenFooter>{children}</ScreenFooter>
    </Screen>
  );
}
