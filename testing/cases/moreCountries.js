// A second set in the form of messageCountries.js, with other countries, wording
// and clutter, to show whether the method holds beyond the first. Invented,
// model-labelled.

export const MORE_COUNTRIES = {
  CA: {
    numbers: '604-%##-####|(514) %##-####|416 %##-####|1 (888) %##-####',
    leads:
      'Super is Marek, he is on <> most days|If the buzzer is broken phone <>|Dispatch: <>|Priya Nair\n<>|<> (ask for Jo)|lmk, im at <>',
    others:
      '!### Rue Sherbrooke O, Montréal QC H3A !B!|Buzzer ####|SIN !## ### ###|Transit 0#### Institution 00# Acct !######|Rent is !,### a month|Job #!######|Meeting ID: 8## #### ####|Sat !0-! Sun !1-!|Plate CBX !##|!### sq ft',
  },
  SE: {
    numbers: '070-1## ## ##|073 2## ####|08-!## ### ##|031-!## ## ##',
    leads:
      'Du når mig på <>|Slå en signal <>|Hantverkaren Olle <>|Jour: <>|Hör av dig, <>, när du är framme',
    others:
      'Storgatan !#, 11# ## Stockholm|Portkod ####|Org.nr 556###-####|Bankgiro !###-####|OCR !###########|! ### kr/mån|vecka !|Personnummer 198#0!1#-####|lgh 1#0#|kl 1#-2#',
  },
  PL: {
    numbers: '50# ### ###|60#-###-###|22 !## ## ##|(12) !##-##-##',
    leads:
      'Proszę dzwonić pod <>|Pan Marek <>|Kurier: <>|W razie czego <>|tel. kom. <>',
    others:
      'ul. Długa !#/!, 00-### Warszawa|NIP !##-###-##-##|PESEL 8##########|Nr konta ## #### #### #### #### #### ####|Kod odbioru ### ###|!## zł|REGON !########|godz. 8-16|Paczka 6#######################',
  },
  TR: {
    numbers: '0532 ### ## ##|0 (212) !## ## ##|0544 ### ####|(0505) ### ## ##',
    leads:
      'Beni <> numarasından ara|Usta Mehmet <>|İletişim: <>|Cep: <>|Gelince <> yaz',
    others:
      'Atatürk Cad. No:!# D:! 34### İstanbul|TR## 000# #### #### #### #### ##|TC Kimlik !##########|Kargo takip no !###########|!.### TL|saat 1#.00|Sipariş no: !########',
  },
  CN: {
    numbers: '138 #### ####|186-####-####|010-6#######|021 5### ####',
    leads: '有事打<>|李师傅 <>|手机号码：<>|到了请联系<>，谢谢|微信同号<>',
    others:
      '朝阳区建国路!#号 1000##|取件码 !-!-####|快递单号 SF############|订单号：2027############|¥!###|!月1#日下午!点|身份证 11010119##0!1#####|房间 !###',
  },
  KR: {
    numbers: '010-!###-####|010 !### ####|02-!##-####|031)!##-####',
    leads: '<>로 연락 주세요|기사님 <>|문의 <>|제 번호는 <> 입니다',
    others:
      '테헤란로 !## (06###)|국민 !#####-##-######|운송장 !###-####-####|!#,000원|10!동 !0!호|비밀번호 ####|2027. !. 1#.|사업자 !##-##-#####',
  },
  ZA: {
    numbers: '082 ### ####|071-###-####|(021) !## ####|011 !######',
    leads:
      'Howzit, Thabo here <>|Shout on <> if you get lost|Armed response <>|Cell no <>',
    others:
      '!# Long Street, Cape Town, 8001|FNB 62######### branch 250655|R! ###.00|Meter 0##########|Waybill !#########|Stand !###|Load shedding 1#:00-2#:30|Voucher #### #### #### ####',
  },
  CH: {
    numbers: '079 !## ## ##|044 !## ## ##|076/!## ## ##|078.!##.##.##',
    leads:
      'Natel <>|Hauswart Herr Meier <>|Melde dich unter <> bei mir|Pikett: <> rund um die Uhr',
    others:
      "Bahnhofstrasse !#, 80## Zürich|CHF !'###.–|CH## 00## #### #### #### #|AHV 756.####.####.##|PC !#-#####-#|CHE-!##.###.###|! Zimmer|Gleis !|ZH !#####",
  },
  BE: {
    numbers: '047# ## ## ##|048#/##.##.##|02 !## ## ##|03/!##.##.##',
    leads:
      'GSM <>|Sonnez ou faites le <>|Loodgieter Wim <>|Stuur een berichtje: <>',
    others:
      'Meir !## bus !, 2000 Antwerpen|BE## #### #### ####|BTW BE 0###.###.###|+++###/####/#####+++|!## EUR|de 9h à 17h|Rijksregister 8#.0!.1#-###.##',
  },
  NO: {
    numbers: '91# ## ###|4# ## ## ##|22 ## ## ##',
    leads: 'Vipps eller ring <>|Rørlegger Kari <>|Send melding til <>|Vakt: <>',
    others:
      'Karl Johans gate !#, 01## Oslo|Kontonr 1###.##.#####|KID !#########|Org. nr. 9## ### ###|kr ! ###,-|uke !#|Hentekode ####|! netter',
  },
  AR: {
    numbers: '11 !###-####|(011) 4###-####|0351 4##-####|011 15-!###-####',
    leads:
      'Escribime al <>|Encargado Rubén <>|Consultas <>|Mandame un wsp <> porfa',
    others:
      'Av. Corrientes !###, piso !|CUIT 20-########-#|DNI !#.###.###|CBU 0#####################|$ !##.###|de 10 a 18 hs|Operación !##########|CP 1###',
  },
  ID: {
    numbers: '0812-####-####|0857 #### ####|(021) !## ####|0813########',
    leads: 'WA <>|Pak Budi <>|Silakan hubungi <> ya|No. HP: <>',
    others:
      'Jl. Sudirman No. !#, RT 0!/RW 0!, Jakarta 12###|Rp !.###.000|BCA !######### a.n. Budi|No. resi JP##########|NIK 31##############|jam 08.00-17.00|Kode booking !######',
  },
  AE: {
    numbers: '050 ### ####|055-#######|04 3## ####|٠٥٢!######',
    leads: 'Watchman <>|للتواصل <>|Kindly revert on <>|Driver is waiting, <>',
    others:
      'Villa !#, Street !#|P.O. Box !#####|AED !#,###|Makani !#### #####|TRN 100############|Emirates ID 784-19##-#######-#|Flight EK !##|رقم الطلب !########',
  },
  HK: {
    numbers: '91## ####|61##-####|25## ####',
    leads: 'Find me at <>|陳生 <>|Enquiries <>|請致電<>查詢',
    others:
      'Flat !, !#/F, !## Nathan Road|HK$!,###|HSBC !##-######-###|FPS ID !########|Octopus !#######|MTR exit B!|Locker !### code ######',
  },
  NZ: {
    numbers: '021 !## ####|027 !## ####|09 !## ####|(04) !##-####',
    leads: 'Flick me a txt <>|Sparky Tane <>|After hours <>|On <> all arvo',
    others:
      '!# Queen St, Auckland 1010|Bank 0!-####-#######-00|IRD !##-###-###|Rego ABC!##|Lockbox ####|Quote !#####|!## 000 km on the clock|Ferry at !.30',
  },
};

export const MORE_FROM_ANYWHERE =
  'N 48.8##### E 2.3#####|48°51′2#″N 2°21′0#″E|v!.1#.###|ISBN 978-!-###-#####-#|Sent {d}/{m}/2027, 1#:0#|Wifi: Guest_5G pw !#######|! x !#|Seat !#A|www.shop.example/item?id=!########|2027{m}{d}';

export const MORE_CODED_LEADS =
  'UPS courier <>|Claim handler Jo <>|Passport agency: <>|Meter reader <>|Reserva hotel <>|Buchung Pension <>|Livreur colis <>';
