export { resolveIncomingLink as redirectSystemPath } from '@/features/links/incomingLinks';
