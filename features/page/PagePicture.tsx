import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { useServices } from '@/features/core/ServicesContext';
import { useProject } from '@/features/project/ProjectContext';
import type { PageText } from '@/model/pageText';

const UNREADABLE =
  'This project’s copy of the PDF is missing or damaged. Your marks, the Table and exports still work. Import the same file again to bring its pages back.';

/** The PDF page, stood upright if it was stored sideways. */
export const PagePicture = memo(function PagePicture({
  page,
  scale,
}: {
  page: PageText;
  scale: number;
}): ReactElement {
  const { pdf } = useServices();
  const [path, widest] = useProject(
    ({ project }) => [project.pdfPath, project.widestPage] as const,
  );
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed) {
    return (
      <View role="alert" className="p-gutter">
        <Notice text={UNREADABLE} />
      </View>
    );
  }
  const [across, down] = [page.width * scale, page.height * scale];
  const [width, height] = page.turns % 2 ? [down, across] : [across, down];
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute"
      style={{
        left: (across - width) / 2,
        top: (down - height) / 2,
        transform: [{ rotate: `${90 * page.turns}deg` }],
      }}
    >
      {pdf.renderPage(page.page, {
        path,
        width,
        height,
        widestWidth: widest * scale,
        onError: () => setFailed(true),
      })}
    </View>
  );
});
