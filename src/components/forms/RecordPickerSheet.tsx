import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { collapseSpaces, hasSameName } from '@/domain/text';
import { findValidationCode, optionalNameSchema } from '@/domain/validation';
import { SPACING } from '@/theme';

import { ErrorMessage } from './ErrorMessage';
import { SearchField } from './SearchField';
import { Caption } from '../display/Caption';
import { IconTile } from '../display/IconTile';
import { Divider } from '../layout/Divider';
import { List } from '../lists/List';
import { ListRow } from '../lists/ListRow';
import { Sheet } from '../overlays/Sheet';

interface RecordPickerSheetProps<Item> {
  title: string;
  /** Shown when there is nothing to pick and nothing has been typed. */
  emptyMessage: string;
  /** Opens the keyboard at once, for adding a record. */
  startsWithKeyboard?: boolean;
  selectedId: string | undefined;
  /** A row above the records while nothing has been typed. */
  firstRow?: ReactElement;
  searchRecords: (query: string) => readonly Item[];
  describeRecord: (record: Item) => { leading: ReactNode; subtitle?: string };
  /** Adds a record with this name and selects it. The sheet stays open if that fails. */
  onCreate: (name: string) => Promise<void>;
  onSelect: (id: string) => void;
  onClose: () => void;
}

/** A searchable list of named records. "Add" comes after the matches, to discourage duplicates. */
export function RecordPickerSheet<Item extends { id: string; name: string }>(
  props: RecordPickerSheetProps<Item>,
): ReactNode {
  return (
    <Sheet title={props.title} onClose={props.onClose} hasOwnScroll>
      <RecordPicker {...props} />
    </Sheet>
  );
}

function RecordPicker<Item extends { id: string; name: string }>(
  props: RecordPickerSheetProps<Item>,
): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  const isCreatingRef = useRef(false);
  const name = collapseSpaces(query);
  const nameError = findValidationCode(optionalNameSchema, name);
  const canCreate = name !== '' && !nameError;
  const records = props.searchRecords(query);

  function selectRecord(id: string): void {
    props.onClose();
    props.onSelect(id);
  }

  async function createAndSelect(): Promise<void> {
    if (isCreatingRef.current) {
      return;
    }
    isCreatingRef.current = true;
    try {
      await props.onCreate(name);
      props.onClose();
    } catch (error) {
      console.error('Failed to create a record from the picker', error);
      setHasFailed(true);
      isCreatingRef.current = false;
    }
  }

  function submitQuery(): void {
    const [firstRecord] = records;
    if (firstRecord && hasSameName(firstRecord.name, name)) {
      selectRecord(firstRecord.id);
    } else if (!firstRecord && canCreate) {
      void createAndSelect();
    }
  }

  return (
    <View style={styles.content}>
      <SearchField
        label={t('common.searchOrAdd')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={submitQuery}
        error={nameError}
        autoFocus={props.startsWithKeyboard || records.length === 0}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {hasFailed && <ErrorMessage message={t('common.saveFailed')} />}
      <List
        data={records}
        keyExtractor={(record) => record.id}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={name === '' ? props.firstRow : undefined}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            {...props.describeRecord(item)}
            isSelected={item.id === props.selectedId}
            onPress={() => selectRecord(item.id)}
          />
        )}
        ListEmptyComponent={
          name === '' ? (
            <Caption align="center" style={styles.emptyMessage}>
              {props.emptyMessage}
            </Caption>
          ) : undefined
        }
        ListFooterComponent={
          canCreate ? (
            <ListRow
              title={t('common.addNamed', { name })}
              titleColor="primary"
              leading={<IconTile icon={Plus} />}
              trailing={null}
              onPress={createAndSelect}
            />
          ) : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  emptyMessage: { padding: SPACING.xl },
});
