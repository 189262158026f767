import type { NativeComponents } from '@/platform/native-components';

import { DatePicker, TimePicker } from './browser-pickers';
import { PdfViewer } from './pdf-viewer';

export const browserComponents: NativeComponents = { DatePicker, TimePicker, PdfViewer };
