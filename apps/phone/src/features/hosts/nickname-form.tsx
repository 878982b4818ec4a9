import { MAX_NAME_LENGTH } from '@remote-mac/protocol';
import type { PropsWithChildren } from 'react';

import { useClient } from '../../contexts';
import { SingleFieldForm } from '../../ui/single-field-form';
import { describeHostInputError } from './describe-host-input-error';

interface Props extends PropsWithChildren {
  hostId: string;
  shouldFocus: boolean;
  onSaved(): void;
}

export function NicknameForm({ hostId, shouldFocus, onSaved, children }: Props) {
  const { hosts } = useClient();
  return (
    <SingleFieldForm
      label="Nickname"
      hint="Only this phone shows it."
      defaultText={hosts.getHost(hostId).nickname}
      inputProps={{ autoFocus: shouldFocus, autoCapitalize: 'words', maxLength: MAX_NAME_LENGTH }}
      saveText={(text) => hosts.renameHost(hostId, text)}
      describeInputError={describeHostInputError}
      onSaved={onSaved}
    >
      {children}
    </SingleFieldForm>
  );
}
