import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { FormTextField } from 'components/form';
import { FieldRow } from 'components/form/FieldRow';
import { MedicationAvatar } from 'components/MedicationAvatar';
import { AdaptiveCell, AdaptiveRow, Button, Card, IconButton, Text } from 'components/ui';

export function ProductCard({ form }) {
  const navigation = useNavigation();
  const { control, values } = form;
  const medicationId = form.storedMedication?.id;
  const [isEditingName, setIsEditingName] = useState(false);

  function changeName(clinicalName) {
    setIsEditingName(true);
    form.changeClinicalName(clinicalName);
  }

  function openSearch() {
    setIsEditingName(false);
    navigation.navigate('DrugSearch', { medicationId });
  }

  return (
    <Card>
      {values.conceptId !== '' && !isEditingName ? (
        <AdaptiveRow>
          <MedicationAvatar medication={values} size={48} />
          <AdaptiveCell>
            <Text weight="semibold">{values.clinicalName}</Text>
            <Text variant="secondary" color="onSurfaceVariant">
              RxNorm {values.conceptId}
            </Text>
          </AdaptiveCell>
          <IconButton variant="plain" icon="pen" label="Edit name" onPress={() => setIsEditingName(true)} />
        </AdaptiveRow>
      ) : (
        <FormTextField
          control={control}
          name="clinicalName"
          label="Clinical name"
          placeholder="As it is on the pack"
          autoCorrect={false}
          onChangeText={changeName}
        />
      )}
      <FormTextField
        control={control}
        name="nickname"
        label="Nickname (optional)"
        placeholder="What you call it"
        autoCorrect={false}
      />
      <FieldRow>
        <FormTextField control={control} name="strength" label="Strength" autoCapitalize="none" autoCorrect={false} />
        <FormTextField control={control} name="form" label="Dosage form" />
      </FieldRow>
      {medicationId && <Button variant="text" icon="search" label="Search for the product" onPress={openSearch} />}
    </Card>
  );
}
