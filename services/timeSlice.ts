export { createYielder } from '@/domain/timeSlice';
