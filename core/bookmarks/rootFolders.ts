// Recognizes the folders that a browser or a service creates itself. They do not become tags.
import { normalizeTagName } from '../text/tagNames';

const ROOT_ATTRIBUTES = [
  'personal_toolbar_folder',
  'unfiled_bookmarks_folder',
  'bookmarks_menu',
  'places_root',
];
const SAFARI_READING_LIST_ID = 'com.apple.readinglist';

const parseNameList = (names: string): Set<string> => new Set(names.trim().split(/\s*[,\n]\s*/));

// One line per language. These apply at any depth, because a browser nests the roots that it imports from another.
const BROWSER_ROOT_NAMES = parseNameList(`
  bookmarks bar, bookmarks toolbar, bookmarks menu, other bookmarks, mobile bookmarks, unsorted bookmarks
  favorites bar, other favorites, mobile favorites, favourites bar, other favourites, mobile favourites
  lesezeichenleiste, lesezeichen-symbolleiste, lesezeichen-menü, lesezeichenmenü, weitere lesezeichen, andere lesezeichen, mobile lesezeichen, favoritenleiste, weitere favoriten
  barre de favoris, barre des favoris, barre personnelle, barre de signets, menu signets, menu des marque-pages, autres favoris, autres marque-pages, favoris sur mobile
  barra de marcadores, barra de favoritos, menú marcadores, menú de marcadores, otros marcadores, otros favoritos, marcadores del móvil
  menu favoritos, menu de favoritos, outros favoritos, outros marcadores, favoritos de dispositivos móveis
  barra dei preferiti, barra dei segnalibri, menu segnalibri, altri preferiti, altri segnalibri, preferiti su disp. mobili
  bladwijzerbalk, bladwijzermenu, andere bladwijzers, mobiele bladwijzers
  pasek zakładek, menu zakładek, inne zakładki, pozostałe zakładki, zakładki na komórce
  yer işaretleri çubuğu, diğer yer işaretleri, mobil yer işaretleri
  панель закладок, панель избранного, меню закладок, другие закладки, мобильные закладки
  ブックマーク バー, ブックマークバー, ブックマークメニュー, お気に入りバー, その他のブックマーク, モバイルのブックマーク
  书签栏, 书签菜单, 收藏夹栏, 其他书签, 其他收藏夹, 移动设备书签
  書籤列, 書籤選單, 其他書籤, 行動版書籤
  북마크바, 책갈피 메뉴, 기타 북마크, 모바일 북마크
`);

// Vivaldi, Opera, Google Bookmarks, Raindrop and this app. Deeper folders with these names are the user's.
const TOP_LEVEL_ROOT_NAMES = parseNameList('bookmarks, speed dial, unlabeled, unsorted, tagnook');

// Safari writes no ADD_DATE, which tells its roots from a user's top-level folder in another browser.
const SAFARI_ROOT_NAMES = parseNameList(`
  favorites, favourites, reading list, tab group favorites, tab group favourites
  favoriten, favoris, favoritos, preferiti, favorieten, favoritter, favoriter, ulubione, favoriler, избранное
  お気に入り, 个人收藏, 喜好項目, 즐겨찾기
`);

// Pocket and Instapaper.
const READING_STATUS_NAMES = parseNameList('unread, archive, read archive');

export function isRootFolder(name: string, isTopLevel: boolean): boolean {
  const normalizedName = normalizeTagName(name);
  return BROWSER_ROOT_NAMES.has(normalizedName) || (isTopLevel && TOP_LEVEL_ROOT_NAMES.has(normalizedName));
}

/** `name` and `attributes` are those of an H3 element. */
export function isRootHeading(
  name: string,
  attributes: Record<string, string>,
  isTopLevel: boolean,
): boolean {
  return (
    ROOT_ATTRIBUTES.some((attribute) => attributes[attribute]?.toLowerCase() === 'true') ||
    attributes.id?.toLowerCase() === SAFARI_READING_LIST_ID ||
    isRootFolder(name, isTopLevel) ||
    (isTopLevel && !('add_date' in attributes) && SAFARI_ROOT_NAMES.has(normalizeTagName(name)))
  );
}

export function isReadingStatusFolder(name: string): boolean {
  return READING_STATUS_NAMES.has(normalizeTagName(name));
}
