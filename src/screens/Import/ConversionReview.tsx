import { type ReactElement, useMemo, useState } from 'react';

import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { formatCount } from '@/core/common/formatCount';
import { createControllerFile } from '@/core/document/file/controllerFile';
import { countReportEntries } from '@/core/importers/importReport';
import type { Conversion, ImportSource } from '@/core/importers/importSource';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import { AddBankCard } from './AddBankCard';
import { DocumentDetails } from './DocumentDetails';
import { OptionsCard } from './OptionsCard';
import { PreviewColumns } from './PreviewColumns';
import { ReportCard } from './ReportCard';
import { ReviewFrame } from './ReviewFrame';
import { SectionsRow } from './SectionsRow';
import { useConversion } from './useConversion';

interface ConversionReviewProps {
  fileName: string;
  source: ImportSource;
  initialConversion: Conversion;
  onPickFile: () => void;
}

/** Previews a file of another product, with its options and with what was not converted. */
export function ConversionReview({
  fileName,
  source,
  initialConversion,
  onPickFile,
}: ConversionReviewProps): ReactElement {
  const [options, setOptions] = useState(source.defaultOptions);
  const { conversion, problem, isConverting } = useConversion(source, options, initialConversion);
  const { document, report } = conversion;
  const fullFeatures = useMemo(
    () => listRequiredFeatures(initialConversion.document),
    [initialConversion]
  );
  const file = useMemo(
    () => createControllerFile(problem === undefined ? [document] : []),
    [problem, document]
  );
  const omissions = [
    { count: countReportEntries(report, 'file'), noun: 'file' },
    { count: countReportEntries(report, 'item'), noun: source.itemNoun },
  ].flatMap(({ count, noun }) => (count > 0 ? formatCount(count, noun) : []));
  const modules = document.pages.flatMap((page) => page.modules);
  const isOneBank = modules.filter(({ kind }) => kind === 'keyswitch').length === 1;
  const isCurrent = !isConverting && problem === undefined;

  return (
    <ReviewFrame
      title="Import"
      subtitle={`${source.formatName} · ${fileName}`}
      file={file}
      isBusy={isConverting}
      onPickFile={onPickFile}
    >
      <PreviewColumns
        document={document}
        isOutdated={!isCurrent}
        details={problem === undefined && <ReportCard report={report} itemNoun={source.itemNoun} />}
      >
        {problem === undefined && omissions.length > 0 && (
          <NoticeBanner
            tone="warning"
            message={`The result leaves out ${omissions.join(' and ')}. The report says which, and why.`}
          />
        )}
        <OptionsCard
          options={options}
          banks={source.collection?.banks}
          offersEssential={fullFeatures.length > 0}
          onChange={setOptions}
        >
          {options.excludedSections && (
            <SectionsRow
              source={source}
              excludedSections={options.excludedSections}
              onChange={(excludedSections) => setOptions({ ...options, excludedSections })}
            />
          )}
        </OptionsCard>
        {problem !== undefined && <NoticeBanner tone="error" message={problem} />}
        {isOneBank && <AddBankCard document={document} isDisabled={!isCurrent} />}
        {document.pages.some(({ rules }) => rules?.length) && (
          <NoticeBanner
            icon="target"
            message="Each page opens when you select the track of its name on one of your DAW surfaces. The two faders are on every page."
          />
        )}
        {source.itemNoun === 'control' && !options.isEssential && fullFeatures.includes('osc') && (
          <NoticeBanner
            icon="access-point"
            message="A layout stores no OSC destination. Enter yours in the controller’s connections; nothing is sent until you do."
          />
        )}
        <DocumentDetails document={document} />
      </PreviewColumns>
    </ReviewFrame>
  );
}
