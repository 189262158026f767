import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColors } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens/colors';

/** Icons by meaning, in alphabetical order. */
const GLYPHS = {
  add: 'add',
  alarm: 'alarm-outline',
  archive: 'archive-outline',
  back: 'chevron-back',
  calendar: 'calendar-outline',
  camera: 'camera-outline',
  caption: 'text-outline',
  check: 'checkmark',
  checkups: 'clipboard-outline',
  checkupsSelected: 'clipboard',
  close: 'close',
  ct: 'aperture-outline',
  dayBoundary: 'moon-outline',
  delete: 'trash-outline',
  document: 'document-text-outline',
  done: 'checkmark-circle-outline',
  edit: 'create-outline',
  elastography: 'pulse-outline',
  error: 'alert-circle-outline',
  expand: 'chevron-down',
  file: 'document-attach-outline',
  forward: 'chevron-forward',
  hidden: 'eye-off-outline',
  image: 'image-outline',
  import: 'download-outline',
  info: 'information-circle-outline',
  lab: 'flask-outline',
  late: 'time-outline',
  link: 'link-outline',
  lock: 'lock-closed-outline',
  medicines: 'medkit-outline',
  missed: 'close-circle-outline',
  mri: 'magnet-outline',
  pause: 'pause-outline',
  pending: 'ellipse-outline',
  person: 'person-outline',
  photos: 'images-outline',
  records: 'folder-open-outline',
  recordsSelected: 'folder-open',
  reminder: 'notifications-outline',
  remindersOff: 'notifications-off-outline',
  remove: 'remove',
  repeat: 'repeat-outline',
  resume: 'play-outline',
  retry: 'refresh-outline',
  settings: 'settings-outline',
  settingsSelected: 'settings',
  share: 'share-outline',
  skip: 'remove-circle-outline',
  sound: 'volume-medium-outline',
  streak: 'leaf',
  time: 'time-outline',
  today: 'today-outline',
  todaySelected: 'today',
  trends: 'stats-chart-outline',
  trendsSelected: 'stats-chart',
  ultrasound: 'scan-outline',
  undo: 'arrow-undo-outline',
  unlink: 'unlink-outline',
  warning: 'warning-outline',
} as const satisfies Record<string, keyof typeof Ionicons.glyphMap>;

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the spoken label. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={GLYPHS[name]} size={size} color={colors[color]} />;
}
