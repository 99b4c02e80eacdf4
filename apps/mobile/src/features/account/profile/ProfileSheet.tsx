import { zodResolver } from '@hookform/resolvers/zod';
import { getProfileChanges, profileSchema, type Profile } from '@muster/core/accounts/user';
import { useState, type ComponentType } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Sheet } from '../../../components/ui/Sheet';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useSave } from '../../../hooks/use-save';
import { saveProfile } from '../../../sync/writes';
import type { ProfileFieldsProps } from '../ProfileFields';
import type { ClosableProps } from '../SheetRow';

export interface ProfileSection {
  title: string;
  Fields: ComponentType<ProfileFieldsProps>;
}

interface ProfileSheetProps extends ProfileSection, ClosableProps {
  profile: Profile;
}

export function ProfileSheet({ title, Fields, profile, onClose }: ProfileSheetProps) {
  const saveAndClose = useSave(onClose);
  // Frozen, so that a change pulled from another phone meanwhile is not mistaken for an edit.
  const [initialProfile] = useState(profile);
  const { control, handleSubmit, formState } = useForm<Profile>({
    resolver: zodResolver(profileSchema),
    defaultValues: initialProfile,
  });
  const save = useAsyncAction(
    handleSubmit((editedProfile) =>
      saveAndClose(saveProfile(getProfileChanges(initialProfile, editedProfile)), 'Profile saved'),
    ),
  );

  return (
    <Sheet title={title} isDirty={formState.isDirty} onClose={onClose}>
      <Fields control={control} />
      <ActionButton variant="primary" label="Save" action={save} />
    </Sheet>
  );
}
