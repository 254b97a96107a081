import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FormTextField } from 'components/form';
import { FieldRow } from 'components/form/FieldRow';
import { MedicationAvatar } from 'components/MedicationAvatar';
import { Button, Card, Column, IconButton, Row, Text } from 'components/ui';
import { useTheme } from 'contexts/ThemeContext';
import { SPACING } from 'styles/theme';

export function ProductCard({ form }) {
  const navigation = useNavigation();
  const { isStacked } = useTheme();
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
        <Row>
          {!isStacked && <MedicationAvatar medication={values} size={44} />}
          <Column isFlexible>
            <Text weight="semibold">{values.clinicalName}</Text>
            <Text variant="secondary" color="onSurfaceVariant">
              RxNorm {values.conceptId}
            </Text>
          </Column>
          <IconButton
            variant="plain"
            icon="pen"
            label="Edit name"
            style={styles.editButton}
            onPress={() => setIsEditingName(true)}
          />
        </Row>
      ) : (
        <FormTextField
          control={control}
          name="clinicalName"
          label="Clinical name"
          hint="As it is on the pack."
          autoFocus={isEditingName}
          autoCorrect={false}
          onChangeText={changeName}
        />
      )}
      <FormTextField control={control} name="nickname" label="Nickname (optional)" autoCorrect={false} />
      <FieldRow>
        <FormTextField control={control} name="strength" label="Strength" autoCapitalize="none" autoCorrect={false} />
        <FormTextField control={control} name="form" label="Dosage form" />
      </FieldRow>
      {medicationId && (
        <Button
          variant="text"
          icon="search"
          label="Search for the product"
          style={styles.searchButton}
          onPress={openSearch}
        />
      )}
    </Card>
  );
}

// Each touch target overlaps the space around it.
const styles = StyleSheet.create({
  editButton: { marginHorizontal: -SPACING.md },
  searchButton: { marginVertical: -SPACING.sm },
});
