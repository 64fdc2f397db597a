// How the parts of an Office document refer to each other.
import { type Attributes, findElements } from '../markup/parseMarkup';
import { type DocumentPackage, resolvePartName } from './documentPackage';

interface Relationships {
  /** `types` are the last segments of relationship type URIs, such as "header". */
  listPartNames(...types: string[]): string[];
  /** The part that an element's `r:id` attribute refers to. */
  findPartName(attributes: Attributes): string | undefined;
}

/** An empty `partName` stands for the package itself. */
export async function readRelationships(
  documentPackage: DocumentPackage,
  partName: string,
): Promise<Relationships> {
  const xml = documentPackage.readPart(partName.replace(/[^/]*$/, '_rels/$&.rels'));
  const relationships = (await findElements(xml, 'Relationship')).filter(
    ({ TargetMode }) => TargetMode !== 'External',
  );
  const targetsById = new Map(relationships.map(({ Id, Target }) => [Id, Target]));
  return {
    listPartNames: (...types) =>
      types
        .flatMap((type) => relationships.filter(({ Type }) => Type?.endsWith(`/${type}`)))
        .map(({ Target = '' }) => resolvePartName(partName, Target)),
    findPartName(attributes) {
      const target = targetsById.get(Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1]);
      return target && resolvePartName(partName, target);
    },
  };
}
