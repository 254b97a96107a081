import { useNavigation } from '@react-navigation/native';

import { useAppStore } from 'contexts/AppContext';
import { useRunAction } from 'hooks/useRunAction';
import { useSubmit } from 'hooks/useSubmit';

/** Returns a function that opens the file picker and shows the picked file on the Import screen. */
export function usePickImportFile() {
  const navigation = useNavigation();
  const pickImportFile = useAppStore((state) => state.pickImportFile);
  const runAction = useRunAction();

  async function openPickedFile() {
    const pickedFile = await pickImportFile();
    if (pickedFile) {
      navigation.navigate('Import', { pickedFile });
    }
  }

  return useSubmit(() => runAction(openPickedFile)).submit;
}
