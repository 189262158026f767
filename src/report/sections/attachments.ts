import { formatEntryName } from '@/models/attachment';
import type { Formatter } from '@/models/formatter';
import type { ReportAttachment } from '@/models/report-data';

import { renderDetail, renderSection, renderTableBlocks, type Column } from '../blocks';
import { renderDocument } from '../document-shell';
import { html, type Html } from '../html';

export interface EmbeddedImage {
  attachment: ReportAttachment;
  /** JPEG data. */
  base64: string;
  isLandscape: boolean;
}

const BLOCK_ROW_COUNT = 10;

const COLUMNS: Column[] = [
  { heading: 'No.', width: 5 },
  { heading: 'Date', width: 18 },
  { heading: 'Linked to', width: 28 },
  { heading: 'Document' },
];

/** A file without an entry is dated by when it was added, which may be long after its content. */
function formatAttachmentDate({ date, entry }: ReportAttachment, formatter: Formatter): string {
  return entry ? formatter.formatDate(date) : `Added ${formatter.formatDate(date)}`;
}

/** Returns the label that is stamped on an attached PDF. It holds no typed text, so it is ASCII. */
export function formatStampLabel(attachment: ReportAttachment, formatter: Formatter): string {
  const details = [attachment.entry?.title, formatAttachmentDate(attachment, formatter)];
  return `Attachment ${attachment.number}: ${details.filter(Boolean).join(', ')}`;
}

/** Lists the attachments that follow, and names those that could not be read. */
export function renderAttachmentList(
  attachments: ReportAttachment[],
  unreadableAttachments: ReportAttachment[],
  formatter: Formatter,
): Html[] {
  const rows = attachments.map((attachment) => {
    const { number, entry, mime, caption, originalName } = attachment;
    const kind = mime === 'application/pdf' ? 'PDF' : 'Image';
    return {
      cells: [
        number,
        formatAttachmentDate(attachment, formatter),
        entry ? formatEntryName(entry) : '—',
        [
          [kind, originalName].filter(Boolean).join(' · '),
          renderDetail(caption),
          unreadableAttachments.includes(attachment) &&
            html`<b class="line">Not included: the file could not be read.</b>`,
        ],
      ],
    };
  });
  return renderSection('Attachments', renderTableBlocks(COLUMNS, rows, BLOCK_ROW_COUNT));
}

/** Returns a document of captioned images: one portrait or two landscape images to a page. */
export function renderImagesDocument(images: EmbeddedImage[], formatter: Formatter): string {
  return renderDocument(
    images.map(({ attachment, base64, isLandscape }) => {
      const { number, entry, caption } = attachment;
      const details = [
        entry && formatEntryName(entry),
        formatAttachmentDate(attachment, formatter),
      ];
      return html`<div class="picture unbroken">
        <p><b>Attachment ${number}</b> · ${details.filter(Boolean).join(' · ')}</p>
        ${renderDetail(caption)}
        <img class="${isLandscape && 'landscape'}" src="data:image/jpeg;base64,${base64}" alt="" />
      </div>`;
    }),
  );
}
