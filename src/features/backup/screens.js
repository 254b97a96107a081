import { BackupsScreen } from 'features/backup/BackupsScreen';
import { ImportScreen } from 'features/backup/ImportScreen';

export const BACKUP_SCREENS = { Backups: BackupsScreen, Import: ImportScreen };
