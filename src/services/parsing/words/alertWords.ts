import { createWordSet } from '../patterns';

/** The words of a plain credit alert. None states a purpose, a condition or another rail. */
export const ALERT_WORDS = createWordSet(
  `a an the and is are was were has have had been got it its there here we our us you your yours
  ur yr ve re this that which same just now also only stands no
  to in into on at by for from frm fr fm of with via thru thro through using vide towards as under
  wid wth thr mr ms mrs way means behalf favour favor among about around
  having bearing over against being after per below following follows

  dear hi hello hey greetings namaste namaskar namaskaram vanakkam customer cust client user users
  merchant member partner patron sir madam valued esteemed holder accountholder please kindly
  alert update info information notification intimation advice confirmation receipt note
  inform informed notify confirm confirmed confirms pleased happy glad delighted wish advise
  great good morning afternoon evening news yay woohoo hurray ka ching congratulations congrats
  thanks thank regards team
  details detail det desc description narration narr particular particulars remarks category mode channel
  method source status type

  credit credited cred crd crdt crdtd crtd cr received recieved recd rcvd recvd deposited deposit dep added
  collected collection landed arrived reached remittance remitted came come hit posted made taken place processed recorded
  reflected reflects shows showing accepted effected booked applied occurred registered entry fresh incoming inward inbound new instant instantly online digital directly safely
  debited sent paid transferred transfer trf tfr scan scanned scanning
  payment payments pymt pmt transaction trans tran txn trxn trn sale money fund funds amount amt sum
  amounting worth rs inr rupee rupees
  success successful successfully succeeded complete completed done approved

  account acct acc ac savings saving sav current curr sb ca cd od cc business primary joint
  bank bk branch br ltd limited ending linked mapped associated held maintained
  upi unified interface npci vpa qr code virtual address handle id app mobile mob mb phone
  banking onl static dynamic soundbox store shop outlet counter terminal tid mid
  ref refno reference refid retrieval rrn utr txnid upiref num number name sender payer remitter
  ifsc subject clearing clearance

  date dated dt dtd time today am pm ist hrs hours value
  mon tue wed thu fri sat sun monday tuesday wednesday thursday friday saturday sunday
  jan feb mar apr may jun jul aug sep sept oct nov dec january february march april june july
  august september october november december

  bal balance av avb avl avbl avlbl aval avail available balrs total tot clear clr
  final updated opening closing count ledger combined effective net present

  प्रिय ग्राहक उपयोगकर्ता व्यापारी आपके आपका आपको आपकी खाते खाता बचत चालू बैंक में को से ने के का की पर द्वारा माध्यम
  ज़रिए जरिए जमा क्रेडिट प्राप्त मिले मिला भेजे भेजी भेजा किए किये किया गए गये गया गई गयी हुए हुआ हुई हुये हो कर दिए दी
  है हैं और राशि रकम भुगतान लेनदेन रु रू रुपये रुपए दिनांक दि तारीख समय बजे यूपीआई संदर्भ सन्दर्भ रेफरेंस संख्या
  सं क्रमांक क्र नंबर नं आईडी कुल उपलब्ध शेष बैलेंस सफल सफलतापूर्वक प्रेषक भेजने वाले वाला भुगतानकर्ता धन्यवाद
  पेमेंट पैसे धनराशि विवरण अंतरण अंतरित ट्रांसफर ट्रांजैक्शन ट्रांज़ैक्शन लेन देन ओर तरफ आए आया आये मिली मिल चुके चुका
  चुकी दिया दिये जो कि यह सूचना सूचित जाता नमस्ते नमस्कार महोदय सम्मानित खाताधारक अकाउंट शाखा क्यूआर कोड दुकान
  वर्तमान नया नाम रेफ रेफ़रेंस आरआरएन यूटीआर वीपीए बधाई तथा एवं

  आपल्या तुमच्या खात्यात मध्ये रोजी द्वारे कडून यांच्याकडून झाले झाली केले आहे आहेत मिळाले रक्कम शिल्लक

  priya priye grahak aapke apke aapko apko aapka khate khata mein me ko se ne ke ka ki par dwara
  jama prapt mile bheje kiye kiya gaye gayi gaya receive hue hua huye ho hai hain rashi dinank aaye aaya aur badhai bhejne wale
  wala sandarbh sankhya shesh`
);

/** Words of banks' and payment apps' names. Some are also people's names. */
export const BRAND_WORDS = createWordSet(
  `airtel au axis bandhan baroda bob boi canara canarabank cboi central chartered city csb gramin overseas punjab national sind south cub dbs dcb
  dhanlaxmi digibank dns equitas esaf federal fino first hdfc hsbc icici idbi idfc india indian
  indusind iob ippb jana jio jk jpb jpbl jupiter karnataka kbl kgb kotak kvb mahabank maharashtra
  nsdl nsdlpb pnb ppbl psb rbl saraswat sbi scb sfb sib slice stanchart standard state svc tmb ubi uco
  ujjivan union utkarsh world yes yono mpay bhim phonepe paytm एसबीआई पीएनबी बीओआई बीओबी बड़ौदा google gpay pay amazon bharat bharatpe`
);

/** Alert words that also stand in lower case in names, as in "Sahu mobile shop". */
export const NAME_WORDS = createWordSet(
  'a and of mobile shop store business digital online good new bal'
);
