import type { SeededRandom } from './seededRandom';

const splitWords = (text: string) => text.trim().split(/\s+/);

const GIVEN_NAMES = splitWords(`
  Aarti Ajay Akhil Amina Anand Anita Arjun Asha Babu Bharat Chitra Deepa Dinesh Divya Faisal Ganesh
  Geeta Girish Hema Irfan Jaya Jignesh Jyoti Kamal Kiran Lata Leela Madhav Mahesh Mala Mohan Nandini
  Naveen Neha Nitin Padma Parul Prakash Priya Rahul Rajesh Rani Ritu Rohan Sachin Salma Sandeep Sarita
  Selvi Shabnam Shankar Sneha Sudhir Sunil Swati Tanvi Uday Usha Varun Vidya Vijay Yash Yusuf Zoya`);
const SURNAMES = splitWords(`
  Acharya Ansari Banerjee Bhat Bose Chauhan Chavan Das Desai Dubey Fernandes Gaikwad Ghosh Gill Gowda
  Gupta Hegde Iyer Jain Kamble Kapoor Khan Kulkarni Mehta Menon Mishra Modi More Naidu Nair Pandey
  Patel Pawar Pillai Rao Rathod Saini Sawant Sen Shah Sharma Shetty Shinde Solanki Thomas Verma`);
const INITIALS = [...'ABDGHJKLMNPRSTV'];
const NATIVE_NAMES = [
  ['ज्ञानेश्वर श्रद्धा कृष्णा लक्ष्मी प्रकाश सुनीता', 'कुऱ्हाडे शर्मा त्रिपाठी पाटील'],
  ['પ્રવિણ હર્ષા જીજ્ઞેશ', 'ઠક્કર પટેલ ત્રિવેદી'],
  ['முருகன் செல்வி கார்த்திக்', 'சுப்பிரமணியன் ராஜேந்திரன்'],
  ['శ్రీనివాస్ లక్ష్మి', 'రెడ్డి నాయుడు'],
  ['ಮಂಜುನಾಥ್ ಶ್ವೇತಾ', 'ಗೌಡ ಹೆಗ್ಡೆ'],
  ['সৌমিত্র শ্রাবন্তী', 'চক্রবর্তী বন্দ্যোপাধ্যায়'],
].map((parts) => parts.map(splitWords));
const COMMON_RUPEES = [
  10, 10, 20, 20, 30, 40, 50, 50, 60, 100, 100, 120, 150, 200, 250, 500,
];

export const SAMPLE_NOTES = [
  'Rice 5 kg',
  'Milk and bread',
  'Monthly ration',
  'Oil tin',
  'दाल और चीनी',
];

/** Draws from about 49,000 invented names; one in ten is in an Indian script. */
export function pickPersonName(random: SeededRandom): string {
  const kind = random.nextFraction();
  if (kind < 0.1) {
    return random.pickItem(NATIVE_NAMES).map(random.pickItem).join(' ');
  }
  return (
    kind < 0.6 ? [GIVEN_NAMES, SURNAMES] : [GIVEN_NAMES, INITIALS, SURNAMES]
  )
    .map(random.pickItem)
    .join(' ');
}

/** Mostly round counter amounts, so that many payments of a day share one. */
export function pickAmountPaise(random: SeededRandom): number {
  const kind = random.nextFraction();
  if (kind < 0.55) {
    return random.pickItem(COMMON_RUPEES) * 100;
  }
  return kind < 0.95
    ? (5 + random.nextInteger(900)) * 100
    : (200 + random.nextInteger(9000)) * 50;
}

export function pickUpiReference(random: SeededRandom): string {
  return [0, 1]
    .map(() => String(random.nextInteger(1_000_000)).padStart(6, '0'))
    .join('');
}
