import type { ApiError, Handover, Post } from '@giveaway/core';
import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { confirm, toast } from '../../components';
import { t } from '../../libs/i18n';
import { errorText, useApiMutation, useApiQuery, type Input } from '../../services/api';

export function useHandover({ id }: Post): Handover | undefined {
  return useApiQuery('getHandover', { params: { id } }).data;
}

/** A lend post moves through its loans instead. */
export function canHandOver({ type, status }: Post): boolean {
  return type !== 'lend' && (status === 'active' || status === 'reserved');
}

export function finishLabel({ type }: Post): string {
  return t(`handover.finish.${type === 'repair' || type === 'wanted' ? type : 'offer'}`);
}

/** Closes the post, and goes on to the rating if someone received it. */
export function useFinish(
  onDone?: () => void,
): UseMutationResult<Post, ApiError, Input<'handOverPost'>> {
  const { navigate } = useNavigation();
  return useApiMutation('handOverPost', {
    onSuccess: ({ id, reservedForId }) => {
      onDone?.();
      if (reservedForId) navigate('Rate', { postId: id });
      else toast(t('handover.closed'));
    },
  });
}

/** Asks first: the owner releases a reservation, and the chosen person withdraws. */
export function useEndReservation(
  { id }: Post,
  how: 'release' | 'withdraw',
): { label: string; busy: boolean; onPress: () => Promise<void> } {
  const end = useApiMutation('releasePost', { onError: error => toast(errorText(error)) });
  async function onPress(): Promise<void> {
    const agreed = await confirm({
      title: t(`handover.${how}.question`),
      message: t(`handover.${how}.effect`),
      confirmLabel: t(`handover.${how}.confirm`),
    });
    if (agreed) end.mutate({ params: { id } });
  }
  return { label: t(`handover.${how}.label`), busy: end.isPending, onPress };
}
