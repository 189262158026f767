import type { NativeComponents } from '../native-components';
import { PdfViewer } from './components/pdf-viewer';
import { DatePicker, TimePicker } from './components/pickers';

export const nativeComponents: NativeComponents = { DatePicker, TimePicker, PdfViewer };
