import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { useSetting } from '@/stores/hooks';
import { useSyncStatus } from '@/stores/useSyncStatus';
import type { Tone } from '@/theme';

type SyncState = 'signedOut' | 'off' | 'syncing' | 'failed' | 'pending' | 'synced';

interface SyncSummary {
  state: SyncState;
  icon: LucideIcon;
  tone: Tone;
}

const APPEARANCES: Record<SyncState, Omit<SyncSummary, 'state'>> = {
  signedOut: { icon: Cloud, tone: 'primary' },
  off: { icon: CloudOff, tone: 'neutral' },
  syncing: { icon: CloudSync, tone: 'primary' },
  failed: { icon: CloudAlert, tone: 'secondary' },
  pending: { icon: CloudUpload, tone: 'primary' },
  synced: { icon: CloudCheck, tone: 'success' },
};

function useSyncState(): SyncState {
  const isSignedIn = useSetting('userSubject') !== undefined;
  const isEnabled = useSetting('syncEnabled');
  const hasSynced = useSetting('lastSyncAt') !== undefined;
  const isSyncing = useSyncStatus('isSyncing');
  const failure = useSyncStatus('failure');
  const pendingCount = useSyncStatus('pendingCount');
  if (!isEnabled) {
    return isSignedIn ? 'off' : 'signedOut';
  }
  if (isSyncing) {
    return 'syncing';
  }
  if (failure) {
    return 'failed';
  }
  return pendingCount > 0 || !hasSynced ? 'pending' : 'synced';
}

export function useSyncSummary(): SyncSummary {
  const state = useSyncState();
  return { state, ...APPEARANCES[state] };
}
