import { identity } from 'es-toolkit';
import { createContext, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import NotFoundState from '../ui/NotFoundState';
import QueryState from '../ui/QueryState';
import Screen from '../ui/Screen';
import ScreenHeader from '../ui/ScreenHeader';
import UnsavedTextCard from './UnsavedTextCard';

/** Holds the function to which `useRecordForm` passes its unsaved text when the form unmounts. */
export const UnsavedTextContext = createContext(null);

/**
 * Renders the form `children(record)` for the record that `findRecord(data)` finds in `query`. If that record
 * is deleted meanwhile, it says so and offers the form's unsaved text for copying.
 */
export default function EditorScreen({ query, findRecord = identity, title, notFoundTitle, children }) {
  const [unsavedText, setUnsavedText] = useState('');
  const [record, setRecord] = useState(null);
  const isNotFound = query.error?.status === 404;
  // A change of access empties the cache. The form keeps its record, and so its input, during the refetch.
  if (isNotFound || query.currentData !== undefined) {
    const currentRecord = isNotFound ? null : findRecord(query.currentData);
    if (currentRecord !== record) setRecord(currentRecord);
  }

  if (record) return <UnsavedTextContext value={setUnsavedText}>{children(record)}</UnsavedTextContext>;

  return (
    <Screen header={<ScreenHeader title={title} hasCloseButton />}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <QueryState query={query} notFoundTitle={notFoundTitle}>
          {() => <NotFoundState title={notFoundTitle} />}
        </QueryState>
        {Boolean(unsavedText) && <UnsavedTextCard text={unsavedText} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
