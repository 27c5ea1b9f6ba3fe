import type { Category, GarmentType } from '@outfit/contract';

/** A category stands for words too broad to name a type, which is then left to the picture. */
export type Meaning = GarmentType | `any_${Category}` | 'underwear' | 'not_clothing' | 'noise';

/*
 * Model-written word lists. `_` joins a phrase, a leading `*` also matches the end of a compound,
 * and regular plurals need no entry.
 */

/** Languages whose names end with the thing itself: a shirt dress is a dress. */
export const HEAD_LAST: Partial<Record<Meaning, string>> = {
  any_top:
    'top topwear knits knitwear jersey tunic bodysuit camisole kurta kurti *oberteil overdel topp トップス 上衣 상의',
  t_shirt: 't_shirt tshirt tee tişört t_paita tシャツ t恤 티셔츠 футболка футболки koszulka tričko',
  tank_top: 'tank tank_top tanktop vest_top cami singlet タンクトップ 背心 майка',
  shirt:
    'shirt button_up button_down *hemd *skjorte *skjorta gömlek シャツ 衬衫 襯衫 셔츠 рубашка рубашки koszula košile',
  blouse: 'blouse *bluse blus bluz ブラウス 블라우스 блузка блузки bluzka',
  polo: 'polo polo_shirt poloshirt polo_t_shirt ポロシャツ',
  sweater:
    'sweater jumper *pullover turtleneck sweater_vest *pulli *trui *genser *tröja *trøje kazak セーター 毛衣 스웨터 свитер джемпер sweter',
  sweatshirt: 'sweatshirt sweat_shirt スウェット 卫衣 맨투맨 свитшот bluza',
  hoodie: 'hoodie hoody hooded_sweatshirt kapuzenpullover hættetrøje パーカー 후드티 худи',
  any_bottom: 'bottom bottomwear capri ボトムス 하의',
  jeans: 'jean jeanshose ジーンズ 牛仔裤 牛仔褲 청바지 джинсы jeansy',
  trousers:
    'trouser pant chino slacks culotte *hose *broek *bukser *bukse *byxor *housut pantolon パンツ 裤 褲 바지 팬츠 брюки spodnie kalhoty',
  joggers: 'jogger sweatpant sweat_pant track_pant jogginghose joggingbroek',
  leggings: 'legging jegging tayt レギンス 레깅스 легинсы',
  shorts: 'shorts short bermuda şort kurze_hose korte_broek ショートパンツ 短裤 短褲 반바지 шорты szorty',
  skirt:
    'skirt skort bleistiftrock plisseerock minirock midirock maxirock jeansrock faltenrock röcke rok rokken *nederdel *kjol *skjørt hame etek スカート 半身裙 스커트 치마 юбка юбки spódnica sukně',
  any_dress:
    'dress sundress minidress *kleid *jurk *kjole *klänning *mekko elbise ワンピース ドレス 连衣裙 連衣裙 洋裝 원피스 платье платья сукня sukienka sukienki šaty',
  evening_dress: 'gown evening_dress abendkleid avondjurk',
  jumpsuit: 'jumpsuit playsuit romper overall dungaree latzhose tulum комбинезон kombinezon',
  any_outerwear:
    'outerwear jacket overshirt shacket windbreaker bomber poncho cape *jacke *jakke *jacka *takki jas jassen ceket ジャケット アウター 夹克 外套 재킷 자켓 куртка куртки kurtka bunda',
  denim_jacket: 'denim_jacket jean_jacket jeansjacke spijkerjas denimjakke',
  leather_jacket: 'leather_jacket biker_jacket lederjacke',
  blazer: 'blazer tuxedo suit_jacket sport_coat sakko colbert kavaj пиджак marynarka',
  cardigan: 'cardigan cardigan_vest strickjacke kofta hırka カーディガン 开衫 가디건 кардиган',
  vest: 'vest waistcoat gilet *weste yelek ベスト 马甲 жилет kamizelka',
  coat: 'coat overcoat raincoat peacoat *mantel *frakke kaban コート 大衣 코트 пальто płaszcz kabát',
  trench_coat: 'trench trench_coat trenchcoat 风衣 тренч',
  puffer: 'puffer puffer_coat puffer_jacket down_jacket daunenjacke steppjacke 羽绒服 패딩 пуховик',
  parka: 'parka anorak',
  any_shoes:
    'shoe footwear clog mule espadrille slipper slip_on *schuh *schoen sko skor *kengät ayakkabı シューズ 靴 鞋 신발 обувь туфли buty boty',
  sneakers: 'high_tops sneaker trainer running_shoe turnschuh スニーカー 运动鞋 운동화 кроссовки кеды',
  boots: 'boot *stiefel laars laarzen *støvle stövlar çizme ブーツ 靴子 부츠 сапоги ботинки kozaki',
  ankle_boots: 'ankle_boot chelsea_boot bootie *stiefelette botki',
  heels: 'heels pumps stiletto パンプス 高跟鞋',
  sandals: 'sandal flip_flop slides sandalet サンダル 凉鞋 샌들 сандалии босоножки sandały',
  flats: 'flats ballet_flat ballerina балетки',
  loafers: 'loafer moccasin mokassin モカシン ローファー лоферы',
  dress_shoes: 'dress_shoe formal_shoe brogue derbies oxfords',
  any_bag:
    'bag handbag citybag purse satchel briefcase *tasche tas tassen handtas *taske *väska *veske *laukku çanta çantası バッグ 包包 手提包 가방 сумка сумки torebka kabelka',
  shoulder_bag: 'shoulder_bag crossbody crossbody_bag messenger_bag umhängetasche schultertasche schoudertas',
  tote: 'tote tote_bag totes_bag shopper トートバッグ',
  clutch: 'clutch clutch_bag pochette',
  backpack: 'backpack *rucksack rugzak rygsæk ryggsäck リュック 背包 백팩 рюкзак plecak',
  duffel: 'duffel duffle duffel_bag duffle_bag holdall reisetasche',
  wallet: 'wallet card_holder geldbörse portemonnaie portemonnee cüzdan 財布 钱包 지갑 кошелек',
  any_accessory:
    'accessory accessories accessoire jewellery jewelry headwear eyewear headband hairband hairclip brooch *schmuck *smykke sieraden aksesuar アクセサリー аксессуары',
  hat: 'hat fedora beret hut hoed şapka 帽 모자 шляпа',
  cap: 'cap snapback キャップ кепка',
  beanie: 'beanie *mütze muts mössa шапка czapka',
  scarf:
    'scarf scarves shawl kerchief bandana *schal sjaal *tørklæde halsduk atkı マフラー スカーフ 围巾 шарф szalik',
  belt: 'belt *gürtel riem *bælte bälte kemer ベルト 腰带 벨트 ремень pasek',
  sunglasses: 'sunglasses sonnenbrille zonnebril solbriller solglasögon サングラス 太阳镜 선글라스',
  glasses: 'glasses eyeglasses brille bril メガネ 眼镜 очки',
  tie: 'tie necktie krawatte stropdas kravat ネクタイ 领带 галстук',
  gloves: 'glove mitten *handschuh *handschoen handsker eldiven 手袋 手套 перчатки',
  watch: 'watch armbanduhr uhr horloge 腕時計 手表 시계 часы zegarek',
  necklace: 'necklace pendant choker halskette ketting halskæde halsband kolye ネックレス 项链 목걸이 колье',
  bracelet: 'bracelet bangle armband armbånd bileklik ブレスレット 手链 браслет',
  earrings: 'earring *ohrring oorbellen ørering örhängen küpe ピアス 耳环 귀걸이 серьги',
  ring: 'ring yüzük 指輪 戒指 반지 кольцо',
  socks: 'sock *socke sokken strumpor çorap 靴下 袜 양말 носки',
  underwear: `underwear undergarment innerwear lingerie intimates bra bralette brief boxer boxer_shorts boxershorts trunk thong knickers panty panties
    underpants undershirt shapewear hosiery pantyhose stockings sleepwear nightwear pyjama pajama pyjama_pants pajama_pants pyjama_top
    pyjama_bottoms pyjama_shorts pajama_shorts pyjama_shirt pajama_top sleep_shorts sleep_shirt nightshirt nightie
    swim_top swim_bottom swimming_shorts bathing_suit nightgown nightdress bathrobe dressing_gown swimwear swimsuit bikini bikini_top bikini_bottom tankini swim_shorts
    *unterwäsche *unterhose *unterhemd *strumpfhose nachthemd schlafanzug bademantel bademode badeanzug badehose bh ondergoed
    onderbroek badpak undertøj underbukser underkläder trosor iç_giyim sütyen külot mayo 下着 水着 ブラジャー パジャマ 内衣 内裤 文胸
    泳衣 睡衣 속옷 수영복 белье трусы бюстгальтер купальник пижама bielizna biustonosz majtki`,
  not_clothing: `mug sticker magnet poster candle blanket towel cushion pillow bottle cooler book ebook album dvd gift_card giftcard
    voucher donation perfume parfum fragrance eau_de_toilette deodorant lipstick shampoo lotion serum makeup cosmetics beauty
    electronics furniture homeware lamp floodlight television tv monitor headphone charger phone_case yoga_mat toy keychain keyring key_ring
    notebook soap skincare toiletries home_accessories luggage_tag skis snowboards bindings helmet headlamp
    sleeping_bag shoe_care shoe_polish hanger gutschein tasse kerze kissen gavekort cadeaubon ギフトカード 香水`,
  noise: `short_sleeve short_sleeved tie_dye tie_neck tie_waist tie_front tie_back tie_detail cap_sleeve cap_toe boot_cut pull_on high_top
    low_top top_handle paper_bag ring_spun bottle_green cushion_cut`,
};

/** Languages whose names start with the thing itself: a robe chemise is a dress. */
export const HEAD_FIRST: Partial<Record<Meaning, string>> = {
  any_top: 'hauts atasan áo',
  t_shirt: 'camiseta maglietta magliette playera remera kaos áo_thun تيشيرت เสื้อยืด',
  tank_top: 'débardeur canotta regata',
  shirt: 'chemise camisa camicia camicie kemeja قميص חולצה',
  blouse: 'chemisier blusa camicetta بلوزة',
  sweater: 'pull suéter maglione maglia كنزة סוודר',
  sweatshirt: 'sudadera felpa moletom',
  jeans: 'vaquero calça_jeans جينز',
  trousers: 'pantalon pantaloni pantalone calça celana quần بنطلون بنطال شلوار מכנסיים กางเกง',
  shorts: 'pantaloncini pantalón_corto calções شورت',
  skirt: 'jupe falda gonna gonne saia chân_váy تنورة دامن חצאית กระโปรง',
  any_dress: 'robe vestido vestito abito abiti rochie gaun đầm فستان فساتين עבאיה שמלה שמלת เดรส',
  jumpsuit: 'combinaison macacão salopette',
  any_outerwear: 'veste blouson chaqueta cazadora giacca giacche giubbotto jaqueta jaket áo_khoác جاكيت سترة',
  coat: 'manteau manteaux abrigo cappotto cappotti casaco معطف מעיל',
  puffer: 'doudoune plumífero piumino',
  vest: 'chaleco colete',
  any_shoes: 'chaussure zapato calzado scarpe sapato calçado sepatu giày حذاء أحذية کفش נעליים נעלי รองเท้า',
  sneakers: 'baskets zapatilla sapatilha',
  boots: 'botte bota stivali',
  ankle_boots: 'bottine botín stivaletti',
  heels: 'escarpin',
  sandals: 'sandalia sandali صندل',
  any_bag: 'sac bolso bolsa borsa borse túi حقيبة حقائب شنطة کیف תיק กระเป๋า',
  backpack: 'sac_à_dos mochila zaino',
  wallet: 'portefeuille portafoglio carteira محفظة',
  any_accessory: 'accesorio accessori acessório bijoux joyas gioielli إكسسوارات',
  hat: 'chapeau sombrero cappello chapéu قبعة כובע',
  cap: 'casquette gorra',
  beanie: 'bonnet gorro berretto',
  scarf: 'écharpe foulard bufanda pañuelo sciarpa cachecol وشاح حجاب',
  belt: 'ceinture cinturón cintura cinto حزام',
  sunglasses: 'lunettes_de gafas_de occhiali_da óculos_de نظارة',
  tie: 'cravate corbata cravatta gravata',
  gloves: 'gants guantes guanti luvas',
  watch: 'montre reloj orologio relógio ساعة',
  necklace: 'collier collana colar قلادة',
  bracelet: 'pulsera bracciale pulseira سوار',
  earrings: 'boucles_d pendientes orecchini brincos أقراط',
  ring: 'bague anillo anello anel خاتم',
  socks: 'chaussette calcetines calzini meias جوارب',
  underwear: `sous_vêtements soutien_gorge caleçon maillot_de ropa_interior lencería sujetador braga calzoncillo bañador pijama
    intimo reggiseno mutande costume_da pigiama calcinha cueca sutiã biquíni ملابس_داخلية بيجامة مايوه`,
  not_clothing: 'carte_cadeau tarjeta_regalo bougie taza tazza profumo عطر كشاف مصباح سلك',
};
