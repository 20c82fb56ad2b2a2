import { takesLoanRequests, type Post } from '@giveaway/core';
import { useNavigation } from '@react-navigation/native';
import type { ButtonProps } from '../../components';
import { useT } from '../../libs/i18n';

/** What a visitor comes to a swap or lend post for, while the post takes it. */
export function useDealButton(post: Post): ButtonProps | undefined {
  const t = useT();
  const { navigate } = useNavigation();
  const params = { postId: post.id };
  if (post.type === 'swap' && post.status === 'active' && !post.expired) {
    const onPress = (): void => navigate('ProposeSwap', params);
    return { icon: 'swap-horizontal', label: t('swaps.propose'), onPress };
  }
  if (post.type === 'lend' && takesLoanRequests(post)) {
    const onPress = (): void => navigate('RequestLoan', params);
    return { icon: 'calendar-clock-outline', label: t('loans.request'), onPress };
  }
  return undefined;
}
