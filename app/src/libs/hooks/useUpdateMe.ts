import type { ApiError, Me } from '@giveaway/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { invalidate, type Input } from '../../services/api';
import { updateMe } from '../../services/session.service';

/** Changes the profile. Home and radius shape every list, so all of them reload. */
export function useUpdateMe(): UseMutationResult<Me, ApiError, Input<'updateMe'>['body']> {
  return useMutation({ mutationFn: updateMe, onSuccess: () => void invalidate() });
}
