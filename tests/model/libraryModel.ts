// The product's rules on plain arrays. It shares no code with core/, so that a test can compare the two.
import type { EntryFilter, ItemKind, ItemStatus, SortOrder } from '../../core/models';

export const MAX_TAG_COUNT = 20;

interface ModelTag {
  id: string;
  name: string;
}

interface ModelBundle {
  id: string;
  editedTitle: string;
}

interface ModelItem {
  id: string;
  kind: ItemKind;
  title: string;
  isTitleEdited: boolean;
  note: string;
  /** The URL, the shared text or the file's text. */
  content: string;
  /** True once the jobs have run: a file is then searchable, and files and texts can be duplicates. */
  isProcessed: boolean;
  status: ItemStatus;
  bundle: ModelBundle | null;
  tags: Set<ModelTag>;
}

const compareText = (first: string, second: string) => Number(first > second) - Number(first < second);

export class LibraryModel {
  /** In capture order. */
  items: ModelItem[] = [];
  tags: ModelTag[] = [];

  listMembers(bundle: ModelBundle) {
    return this.items.filter((item) => item.bundle === bundle);
  }

  listBundles() {
    return [...new Set(this.items.flatMap(({ bundle }) => bundle ?? []))];
  }

  getBundleTitle(bundle: ModelBundle) {
    const [first, ...others] = this.listMembers(bundle);
    return bundle.editedTitle || (others.length > 0 ? `${first.title} +${others.length}` : first.title);
  }

  findOriginal(item: ModelItem) {
    const isComparable = ({ kind, isProcessed }: ModelItem) => kind === 'link' || isProcessed;
    if (!isComparable(item)) return null;
    const equalItems = this.items.filter(
      (other) => isComparable(other) && other.kind === item.kind && other.content === item.content,
    );
    const original = equalItems.find(({ status }) => status === 'library') ?? equalItems[0];
    return original === item ? null : original;
  }

  /** Returns the items that gained the tag. */
  addTag(items: ModelItem[], tag: ModelTag) {
    const changedItems = items.filter(({ tags }) => !tags.has(tag) && tags.size < MAX_TAG_COUNT);
    for (const item of changedItems) item.tags.add(tag);
    return changedItems;
  }

  deleteTag(tag: ModelTag, replacement?: ModelTag) {
    for (const { tags } of this.items) if (tags.delete(tag) && replacement) tags.add(replacement);
    this.tags = this.tags.filter((other) => other !== tag);
  }

  deleteItems(items: ModelItem[]) {
    this.items = this.items.filter((item) => !items.includes(item));
  }

  /** Returns the items whose status changed. */
  setStatus(items: ModelItem[], status: ItemStatus) {
    const targets = items
      .filter((item) => this.items.includes(item))
      .flatMap((item) => (item.bundle ? this.listMembers(item.bundle) : item));
    const changedItems = [...new Set(targets)].filter((item) => item.status !== status);
    for (const item of changedItems) item.status = status;
    return changedItems;
  }

  listMatches(filter: EntryFilter) {
    return this.items.filter((item) => {
      const tags = [...item.tags];
      const hasTag = (tagId: string) => tags.some(({ id }) => id === tagId);
      const content = item.kind !== 'file' || item.isProcessed ? item.content : '';
      const words = [
        item.title,
        item.note,
        content,
        item.bundle?.editedTitle,
        ...tags.map(({ name }) => name),
      ]
        .join()
        .split(/[^a-z]+/);
      return (
        [item.status, 'all'].includes(filter.scope) &&
        filter.text.split(' ').every((prefix) => words.some((word) => word.startsWith(prefix))) &&
        filter.tagIds.every(hasTag) &&
        !filter.excludedTagIds.some(hasTag) &&
        !(filter.isUntagged && tags.length > 0) &&
        (filter.kinds.length === 0 || filter.kinds.includes(item.kind))
      );
    });
  }

  listEntries(filter: EntryFilter, sortOrder: SortOrder) {
    const matches = this.listMatches(filter);
    if (sortOrder === 'newest') matches.reverse();
    const entries = matches.map(({ id, title, bundle }) =>
      bundle && filter.text === ''
        ? {
            id: bundle.id,
            title: this.getBundleTitle(bundle),
            itemIds: this.listMembers(bundle).map((member) => member.id),
          }
        : { id, title, itemIds: [id] },
    );
    if (sortOrder === 'title') entries.sort((first, second) => compareText(first.title, second.title));
    return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
  }

  /** Every tag by name, with the number of `items` that have it. */
  countTags(items = this.items) {
    return this.tags
      .map((tag) => ({ ...tag, itemCount: items.filter(({ tags }) => tags.has(tag)).length }))
      .sort((first, second) => compareText(first.name, second.name));
  }
}
