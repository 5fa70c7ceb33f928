import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportResult } from '@/components/imports/ImportResult';
import { ImportReview } from '@/components/imports/ImportReview';
import { ImportStart } from '@/components/imports/ImportStart';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { ImportSource, WriteOptions } from '@/hooks/resources/useImports';
import type { ScreenProps } from '@/navigation/types';
import type { ImportReport } from '@/services/api/schema';

// Phones and cloud drives give CSV files many types, and the server explains a file that is not a table.
const acceptedMimeTypes = ['*/*'];

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const { files, createId } = useServices();
  const showToast = useShowToast();
  const [kind, setKind] = useState(route.params?.kind ?? 'members');
  const [source, setSource] = useState<ImportSource>();
  const [result, setResult] = useState<{
    report: ImportReport;
    options: WriteOptions;
  }>();

  async function pickFile(): Promise<void> {
    try {
      const file = await files.pickFile(acceptedMimeTypes);
      if (file) setSource({ id: createId(), kind, file });
    } catch {
      showToast('failure', t('imports.start.unreadable'));
    }
  }

  if (result) return <ImportResult kind={kind} {...result} />;
  if (!source)
    return (
      <ImportStart kind={kind} onKindChange={setKind} onPickFile={pickFile} />
    );
  return (
    <ImportReview
      key={source.id}
      source={source}
      onBack={() => setSource(undefined)}
      onPickFile={pickFile}
      onImported={(report, options) => setResult({ report, options })}
    />
  );
}
