import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DiscardGuard,
  EmptyState,
  QueryFallback,
  Screen,
  ScrollContent,
} from '@/components/common';
import {
  type ImportSource,
  type ReadOptions,
  useImportFile,
  useImportPreview,
  type WriteOptions,
} from '@/hooks/resources/useImports';
import { useProblemText } from '@/hooks/useProblemText';
import { ApiError } from '@/services/api/errors';
import type { ImportReport } from '@/services/api/schema';
import { ImportPreview } from './ImportPreview';
import { ReviewFooter } from './ReviewFooter';
import { WriteOptionsCard } from './WriteOptionsCard';

interface ImportReviewProps {
  source: ImportSource;
  onBack: () => void;
  onPickFile: () => void;
  onImported: (report: ImportReport, options: WriteOptions) => void;
}

/** The preview of one picked file, with the admin's choices about it and the button that imports it. */
export function ImportReview({
  source,
  onBack,
  onPickFile,
  onImported,
}: ImportReviewProps): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useProblemText();
  const [readOptions, setReadOptions] = useState<ReadOptions>({ columns: [] });
  const [writeOptions, setWriteOptions] = useState<WriteOptions>({
    sendInvitations: false,
    saveAsDrafts: false,
  });
  const preview = useImportPreview(source, readOptions);
  const importFile = useImportFile(source);
  const report = preview.error ? undefined : preview.data;
  const isFileRefused =
    preview.error instanceof ApiError && preview.error.status < 500;

  function submitImport(): void {
    importFile.mutate(
      { ...readOptions, ...writeOptions },
      {
        onSuccess: onImported,
        onError(error) {
          // A refusal means that the stored data changed after the preview.
          if (error instanceof ApiError) void preview.refetch();
        },
      },
    );
  }

  const footer = report ? (
    <ReviewFooter
      kind={source.kind}
      report={report}
      isLoading={preview.isFetching || importFile.isPending}
      onSubmit={submitImport}
      onPickFile={onPickFile}
    />
  ) : (
    isFileRefused && (
      <Button
        icon="upload"
        label={t('imports.review.chooseAnother')}
        onPress={onPickFile}
      />
    )
  );

  return (
    <Screen
      title={t(`imports.${source.kind}.reviewTitle`)}
      subtitle={source.file.name}
      onBack={onBack}
      footer={footer}
    >
      <ScrollContent onRefresh={preview.refetch}>
        {isFileRefused && (
          <EmptyState
            icon="file-minus"
            tone="red"
            title={t('imports.review.refused')}
            message={describeError(preview.error)}
          />
        )}
        {!isFileRefused && !report && (
          <QueryFallback query={preview} skeleton={{ blockHeights: [76] }} />
        )}
        {report && (
          <ImportPreview
            report={report}
            options={readOptions}
            onOptionsChange={setReadOptions}
          >
            {report.problemCount === 0 && report.addCount > 0 && (
              <WriteOptionsCard
                kind={source.kind}
                value={writeOptions}
                onChange={setWriteOptions}
              />
            )}
          </ImportPreview>
        )}
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={readOptions.columns.length > 0} />
    </Screen>
  );
}
