import type { BackButton } from '@/services/device/backButton';

/** The Escape key stands in for Android's Back action. */
export const escapeKeyBackButton: BackButton = {
  intercept(listener) {
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') listener();
    };
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  },
};
