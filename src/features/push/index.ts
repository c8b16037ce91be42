export { PushPermissionNotice } from './PushPermissionNotice';
export { usePushPermission, usePushTokenRegistration, useRequestPushPermission } from './queries';
