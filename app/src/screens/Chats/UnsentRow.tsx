import { ApiError } from '@giveaway/core';
import type { ReactElement } from 'react';
import { Button, Column, InlineError, Row } from '../../components';
import { KeptPhoto } from '../../components/photos';
import { useT } from '../../libs/i18n';
import { isRefusal, useOnline } from '../../services/api';
import { discardMessage, retryMessage } from '../../services/chat';
import type { Unsent } from '../../stores/unsent.store';
import { Bubble, PHOTO_SIDE } from './Bubble';

export function UnsentRow({ message }: { message: Unsent }): ReactElement {
  const { text, photoKey, pin } = message.body;
  const t = useT();
  const online = useOnline();
  const problem = message.problem && new ApiError(message.problem);
  return (
    <Column gap="xs">
      <Bubble
        mine
        text={pin ? t('chat.kinds.pin') : text}
        attachment={photoKey && <KeptPhoto photoKey={photoKey} size={PHOTO_SIDE} />}
        note={t(problem ? 'chat.notSent' : online ? 'chat.sending' : 'chat.waiting')}
      />
      {problem && (
        <>
          <InlineError error={isRefusal(problem) ? problem : t('photos.failed')} />
          <Row style={{ justifyContent: 'flex-end' }}>
            <Button
              small
              variant="text"
              label={t('common.delete')}
              onPress={() => discardMessage(message)}
            />
            <Button
              small
              variant="outline"
              label={t('common.retry')}
              onPress={() => retryMessage(message)}
            />
          </Row>
        </>
      )}
    </Column>
  );
}
