export { announceSeat } from './announcements';
