export { ShiftScheduleScreen as default } from '../../features/shifts/ShiftScheduleScreen';
