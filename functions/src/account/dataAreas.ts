import { deletePassData, exportPassData } from '../pass/userData';
import { deleteAccountData, exportAccountData } from './userData';

interface DataArea {
  name: string;
  exportData(userId: string): Promise<Record<string, unknown>>;
  deleteData(userId: string): Promise<void>;
}

/** Every area that stores a user's data, in deletion order: each may still read the later ones. */
export const DATA_AREAS: DataArea[] = [
  { name: 'pass', exportData: exportPassData, deleteData: deletePassData },
  { name: 'account', exportData: exportAccountData, deleteData: deleteAccountData },
];
