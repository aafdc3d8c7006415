import type { Me, MeChange } from '@outgrown/rules/api/accounts';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount, finishOnboarding, signOut } from '../services/account';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import { showToast } from '../utils/toast';
import { useAction, type Action } from './useAction';

export function useSaveProfile(): Action<Me, MeChange> {
  const client = useQueryClient();
  return useAction({
    run: (change: MeChange) => api.patch<Me>('/me', change),
    onSuccess: me => client.setQueryData(queryKeys.me, me),
    refreshes: [queryKeys.listing],
    inlineError: true,
  });
}

export const useFinishOnboarding = (): Action<void> => useAction({ run: finishOnboarding });

export const useSignOut = (): Action<void> => useAction({ run: signOut, inlineError: true });

/** Takes whether the user gives up their credit. */
export function useDeleteAccount(): Action<void, boolean> {
  const { t } = useTranslation('account');
  return useAction({
    run: (forfeitCredit: boolean) => deleteAccount(forfeitCredit),
    onSuccess: () => showToast({ message: t('profile.deleted') }),
    refreshes: [queryKeys.me],
    inlineError: true,
  });
}
