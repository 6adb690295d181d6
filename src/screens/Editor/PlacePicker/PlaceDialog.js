import { joiResolver } from '@hookform/resolvers/joi';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FormTextField } from '../../../components/FormTextField';
import { placeFormSchema } from '../../../domain/editor/formSchemas';
import { hasCoordinates } from '../../../domain/places/places';
import {
  MAX_ADDRESS_LENGTH,
  MAX_PLACE_NAME_LENGTH,
} from '../../../domain/records/fieldSchemas';

const resolver = joiResolver(placeFormSchema);

/** Edits the texts of `place`, and passes `{ name, address }` to `onSubmit`. */
export function PlaceDialog({ place, onSubmit, onCancel, ...dialogProps }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { name: place.name, address: place.address },
    resolver,
  });
  const submitForm = handleSubmit(onSubmit);

  return (
    <ConfirmDialog
      onConfirm={submitForm}
      onCancel={onCancel}
      // A tap beside the dialog must not discard typed text.
      onClose={formState.isDirty ? () => Keyboard.dismiss() : onCancel}
      {...dialogProps}
    >
      <FormTextField
        autoFocus
        name="name"
        control={control}
        icon="tag-outline"
        label={t('places.name')}
        lengthLimit={MAX_PLACE_NAME_LENGTH}
        requiredMessage={t('places.nameRequired')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormTextField
        name="address"
        control={control}
        icon="map-marker-outline"
        label={t('places.address')}
        hint={hasCoordinates(place) ? undefined : t('places.addressHint')}
        lengthLimit={MAX_ADDRESS_LENGTH}
        autoComplete="street-address"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </ConfirmDialog>
  );
}
