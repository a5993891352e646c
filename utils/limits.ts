/** Input bounds, enforced by the server and shown by the forms. */
export const LIMITS = {
  name: 100,
  title: 150,
  phone: 30,
  email: 254,
  notes: 1000,
  description: 5000,
  search: 200,
  capacity: 100_000,
  familySize: 100,
  plate: 20,
  vehicleSeats: 8,
  pickup: 300,
  shiftDays: 3660,
  lyrics: 20_000,
  songKey: 20,
  songNumber: 999_999,
  photoMegabytes: 25,
  photoMegapixels: 210,
  /** A HEIC is decoded whole, at about 16 MB a megapixel. Phones save 48 or 50. */
  heicMegapixels: 52,
  audioMegabytes: 50,
  points: 1_000_000,
  question: 300,
  pollOptions: 6,
  message: 1000,
  messagesPerMinute: 300,
  errorMessage: 500,
  errorStack: 4000,
  errorReportsPerMinute: 30,
  listItems: 200,
  attemptId: 64,
  /** Above the 7,089 characters that the largest QR code can hold. */
  scannedText: 8000,
} as const;

export const MEGABYTE = 1024 * 1024;
