import { idSchema } from '@/core/common/fieldSchemas';

const CONTROLLER_LINK_PREFIX = 'faderloom://controller/';
const CONTROLLER_LINK_PATTERN = /^faderloom:\/\/controller(?:\/([^/?#]*))?(.*)$/is;
const IGNORED_SUFFIX_PATTERN = /^\/?([?#]|$)/;
const FILE_URL_PATTERN = /^(file|content):\/\//i;

export type AppLink =
  /** `controllerId` is undefined when the link holds no valid id. */
  { kind: 'controller'; controllerId: string | undefined } | { kind: 'file'; uri: string };

/** The one link that widgets, shortcuts, voice assistants and new windows use. */
export function createControllerLink(controllerId: string): string {
  return CONTROLLER_LINK_PREFIX + controllerId;
}

/**
 * Returns undefined for a URL that is not meant for the app's screens, such as the development
 * client's. The query and fragment are ignored, so a link carries nothing but an id.
 */
export function parseLink(url: string): AppLink | undefined {
  if (FILE_URL_PATTERN.test(url)) return { kind: 'file', uri: url };
  const [match, id, suffix = ''] = CONTROLLER_LINK_PATTERN.exec(url) ?? [];
  if (match === undefined) return undefined;
  const controllerId = IGNORED_SUFFIX_PATTERN.test(suffix)
    ? idSchema.safeParse(id).data
    : undefined;
  return { kind: 'controller', controllerId };
}
