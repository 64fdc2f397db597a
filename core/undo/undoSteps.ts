// What a move or a tag change did, as data. Concatenated lists undo several changes at once.
import type { TagOrigin } from '../models';

export interface ItemTagRow {
  tagRowId: number;
  itemRowId: number;
  origin: TagOrigin;
}

export type UndoStep =
  | { type: 'itemsMoved'; itemRowIds: number[] }
  | { type: 'tagsRemoved'; rows: ItemTagRow[] }
  | {
      type: 'tagAdded';
      tagRowId: number;
      name: string;
      isCreated: boolean;
      itemRowIds: number[];
      /** The items on which the name was a pending suggestion. */
      suggestedRowIds: number[];
    };
