import type { Formatter } from '@/models/formatter';
import type { ReportData } from '@/models/report-data';

import { renderDetail } from '../blocks';
import { html, type Html } from '../html';

export function renderMasthead(
  { patientLabel, range, createdDate }: ReportData,
  { formatDate }: Formatter,
): Html {
  return html`<table class="masthead">
    <tr>
      <td>
        <h1>Clinic visit summary</h1>
        ${patientLabel}
      </td>
      <td class="right" style="width: 34%">
        <b>${formatDate(range.from)} – ${formatDate(range.to)}</b>
        ${renderDetail(`Created ${formatDate(createdDate)}`)}
      </td>
    </tr>
  </table>`;
}
