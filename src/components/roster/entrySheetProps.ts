import type { RosterEntry } from '../../api/generated';

export interface EntrySheetProps {
  raceId: string;
  entry: RosterEntry;
  onSaved: () => void;
  onClose: () => void;
}
