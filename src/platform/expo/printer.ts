import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import type { Printer, PrintJob } from '../printer';

/** iOS takes its margins from the option and Android from CSS. Both together would add up. */
function createPrintOptions({ html, pageSize, margins }: PrintJob): FilePrintOptions {
  if (Platform.OS === 'ios') return { html, ...pageSize, margins };
  const { top, right, bottom, left } = margins;
  const pageStyle = `<style>@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }</style>`;
  // Without `textZoom`, the phone's font size setting scales the text of the PDF.
  return { html: html.replace('</head>', `${pageStyle}</head>`), ...pageSize, textZoom: 100 };
}

export const printer: Printer = {
  async printToFile(job) {
    const { uri } = await printToFileAsync(createPrintOptions(job));
    return uri;
  },
};
