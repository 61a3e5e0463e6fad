import { useQueryClient } from '@tanstack/react-query';

/** A screen that opens shows its last answers while it reads again. This makes it start clean. */
export function useForgetAnswers() {
  const queryClient = useQueryClient();
  return () => queryClient.resetQueries({ type: 'inactive' });
}
