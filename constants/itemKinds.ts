// How each kind of item is named and drawn.
import type { ItemKind, TagColor } from '../core/models';

export const KIND_APPEARANCES = {
  image: { label: 'Image', pluralLabel: 'Images', icon: 'image-outline', color: 'green' },
  pdf: { label: 'PDF', pluralLabel: 'PDFs', icon: 'document-text-outline', color: 'pink' },
  file: { label: 'File', pluralLabel: 'Files', icon: 'document-outline', color: 'purple' },
  link: { label: 'Link', pluralLabel: 'Links', icon: 'link-outline', color: 'blue' },
  text: { label: 'Text', pluralLabel: 'Text', icon: 'reader-outline', color: 'yellow' },
} as const satisfies Record<ItemKind, { label: string; pluralLabel: string; icon: string; color: TagColor }>;
