import type { GalleryItem, PublicMediaItem } from '@/api/generated';
import { showActionMenu, type MenuAction } from '@/components/actionMenu';
import { i18n } from '@/i18n';
import { getSession } from '@/stores/sessionStore';

import { describeItem, formatCaptureTime, getShareRestriction } from './mediaText';
import type { MediaActions } from './useMediaActions';

/** One entry of an action bar or of a long-press menu. */
export interface ItemAction extends MenuAction {
  /** Replaces `label` in a menu, which has room for more words. */
  menuLabel?: string;
  isDisabled?: boolean;
}

/** Returns the reason why one of `items` cannot be shared, or null if all can. */
export function findShareRestriction(items: readonly GalleryItem[]): string | null {
  return items.map(getShareRestriction).find((reason) => reason !== null) ?? null;
}

function buildUnshareAction(items: readonly { id: string }[], actions: MediaActions): ItemAction {
  return {
    label: i18n.t('media.actions.unshare'),
    icon: 'lock',
    onPress: () => actions.unshare(items),
  };
}

function buildSharingActions(items: readonly GalleryItem[], actions: MediaActions): ItemAction[] {
  // A hidden item can be unshared, so that it stays private if a moderator lifts the hide.
  const sharedItems = items.filter((item) => item.sharedAt !== null);
  const otherItems = items.filter((item) => item.sharedAt === null);
  const shareAction: ItemAction = {
    label: i18n.t('media.actions.share'),
    icon: 'globe',
    isDisabled: findShareRestriction(otherItems) !== null,
    onPress: () => actions.share(otherItems),
  };

  if (sharedItems.length === 0) {
    return [shareAction];
  }
  const unshareAction = buildUnshareAction(sharedItems, actions);
  return otherItems.length === 0 ? [unshareAction] : [shareAction, unshareAction];
}

export function buildGalleryActions(
  items: readonly GalleryItem[],
  actions: MediaActions,
): ItemAction[] {
  const hasEvent = items.some((item) => item.event !== null);

  return [
    ...buildSharingActions(items, actions),
    {
      label: i18n.t('media.actions.assign'),
      menuLabel: i18n.t(hasEvent ? 'media.actions.changeEvent' : 'media.chooseEvent'),
      icon: 'ticket',
      onPress: () => actions.chooseEvent(items),
    },
    {
      label: i18n.t('media.actions.save'),
      menuLabel: i18n.t('media.actions.saveOriginal'),
      icon: 'download',
      onPress: () => actions.saveOriginals(items),
    },
    {
      label: i18n.t('common.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => actions.deleteItems(items),
    },
  ];
}

export function isOwnItem(item: PublicMediaItem): boolean {
  return item.owner.id === getSession()?.userId;
}

export function buildPublicAction(item: PublicMediaItem, actions: MediaActions): ItemAction {
  if (isOwnItem(item)) {
    return buildUnshareAction([item], actions);
  }
  return {
    label: i18n.t('media.actions.report'),
    icon: 'flag',
    onPress: () => actions.report(item),
  };
}

export function showGalleryItemMenu(
  item: GalleryItem,
  actions: MediaActions,
  leadingActions: MenuAction[] = [],
): void {
  const itemActions = buildGalleryActions([item], actions)
    .filter((action) => !action.isDisabled)
    .map((action) => ({ ...action, label: action.menuLabel ?? action.label }));

  showActionMenu({
    title: item.event?.title ?? i18n.t('media.unmatched'),
    message: getShareRestriction(item) ?? formatCaptureTime(item) ?? undefined,
    actions: [...leadingActions, ...itemActions],
  });
}

export function showPublicItemMenu(item: PublicMediaItem, actions: MediaActions): void {
  showActionMenu({ title: describeItem(item), actions: [buildPublicAction(item, actions)] });
}
