import { deleteCommunityData, exportCommunityData } from '../community/userData';
import { deleteCourtsData, exportCourtsData } from '../courts/userData';
import { deleteLeaguesData, exportLeaguesData } from '../leagues/userData';
import { deleteMatchesData, exportMatchesData } from '../matches/userData';
import { deleteNotificationsData, exportNotificationsData } from '../notifications/userData';
import { deletePassData, exportPassData } from '../pass/userData';
import { deleteSharingData, exportSharingData } from '../sharing/userData';
import { deleteAccountData, exportAccountData } from './userData';

interface DataArea {
  name: string;
  exportData(userId: string): Promise<Record<string, unknown>>;
  deleteData(userId: string): Promise<void>;
}

/**
 * Every area that stores a user's data, in deletion order. Notifications follow the areas whose
 * deletion can notify other users, and the account is last.
 */
export const DATA_AREAS: DataArea[] = [
  { name: 'leagues', exportData: exportLeaguesData, deleteData: deleteLeaguesData },
  { name: 'community', exportData: exportCommunityData, deleteData: deleteCommunityData },
  { name: 'sharing', exportData: exportSharingData, deleteData: deleteSharingData },
  { name: 'courts', exportData: exportCourtsData, deleteData: deleteCourtsData },
  { name: 'matches', exportData: exportMatchesData, deleteData: deleteMatchesData },
  {
    name: 'notifications',
    exportData: exportNotificationsData,
    deleteData: deleteNotificationsData,
  },
  { name: 'pass', exportData: exportPassData, deleteData: deletePassData },
  { name: 'account', exportData: exportAccountData, deleteData: deleteAccountData },
];

export async function deleteUserData(userId: string): Promise<void> {
  for (const area of DATA_AREAS) await area.deleteData(userId);
}
