export { resolveIncomingLink as redirectSystemPath } from '@/utils/incomingLinks';
