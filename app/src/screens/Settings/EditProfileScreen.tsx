import { useState, type ReactElement } from 'react';
import { useT } from '../../libs/i18n';
import { NameFields, useNameForm } from '../Setup/NameFields';
import { EditScreen } from './EditScreen';

export default function EditProfileScreen(): ReactElement {
  const [saved, setSaved] = useState(false);
  const form = useNameForm(() => setSaved(true));
  return (
    <EditScreen title={useT()('settings.editProfile')} form={form} saved={saved}>
      <NameFields form={form} />
    </EditScreen>
  );
}
