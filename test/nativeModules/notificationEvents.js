// The `type` values are those of notify-kit's EventType.

export function buildSwipeEvent(notification) {
  return { type: 0, detail: { notification } };
}

export function buildTapEvent(notification) {
  return { type: 1, detail: { notification, pressAction: { id: 'default' } } };
}

export function buildButtonEvent(notification, actionId) {
  return { type: 2, detail: { notification, pressAction: { id: actionId } } };
}

export function buildDeliveryEvent(notification) {
  return { type: 3, detail: { notification } };
}
