import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, ChipGroup, SearchField, StackScreen } from 'components/ui';
import { useTheme } from 'contexts/ThemeContext';
import { MAX_CLINICAL_NAME_LENGTH } from 'domain/constants';
import { SearchResults } from 'features/drugSearch/components/SearchResults';
import { useDrugSearch } from 'features/drugSearch/useDrugSearch';

/** The first step of adding a medication. With params.medicationId it returns its result to that medication's form. */
export function DrugSearchScreen({ navigation, route }) {
  const { medicationId } = route.params ?? {};
  const { isStacked } = useTheme();
  const [text, setText] = useState('');
  const search = useDrugSearch(text);

  function pickProduct(productFields) {
    Keyboard.dismiss();
    if (medicationId) {
      navigation.popTo('MedicationForm', { medicationId, productFields });
    } else {
      navigation.navigate('MedicationForm', { productFields });
    }
  }

  function enterManually() {
    if (medicationId) {
      navigation.goBack();
    } else {
      pickProduct({ clinicalName: text.trim() });
    }
  }

  // At large text a footer above the keyboard would leave no room for results, so the button scrolls with them.
  const manualButton = <Button variant="outlined" icon="pen" label="Enter manually" onPress={enterManually} />;

  return (
    <StackScreen title={medicationId ? 'Find medication' : 'Add medication'} footer={!isStacked && manualButton}>
      <SearchField
        autoFocus
        label={isStacked ? 'Search' : 'Search by name or brand'}
        hint="Searches go to the U.S. National Library of Medicine."
        maxLength={MAX_CLINICAL_NAME_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {search.completions.length > 0 && (
        <ChipGroup
          layout="scroll"
          label="Matching names"
          options={search.completions.map((name) => ({ value: name, label: name }))}
          value={search.searchedName}
          onChange={search.selectCompletion}
        />
      )}
      <SearchResults search={search} onPick={pickProduct} />
      {isStacked && manualButton}
    </StackScreen>
  );
}
