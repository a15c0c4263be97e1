id: measuring-the-arm
version: 1
isCore: true
passMark: 80
picture: tape-correct
title: { en: Measure the arm, sw: Pima mkono }
lessons:
  - id: find-the-middle
    title: { en: Find the middle of the arm, sw: Tafuta katikati ya mkono }
    slides:
      - picture: home-visit
        en: Show the tape to the caregiver and to the child. Say that it does not hurt. Let the child sit on the caregiver's lap. A calm child is easier to measure.
        sw: Mwonyeshe mlezi na mtoto utepe. Waambie kwamba hauumizi. Mtoto akae mapajani mwa mlezi. Mtoto aliyetulia ni rahisi kumpima.
      - picture: arm-left
        en: Use the child's left arm every time. When you face the child, it is on your right. Uncover the whole arm, up to the shoulder.
        sw: Tumia mkono wa kushoto wa mtoto kila mara. Ukimtazama mtoto uso kwa uso, mkono huo uko kulia kwako. Ufunue mkono wote, hadi begani.
      - picture: tape-over-sleeve
        isWarning: true
        en: Never measure over a sleeve. Cloth makes the arm seem bigger than it is. A child who needs help could be missed.
        sw: Usipime juu ya nguo kamwe. Nguo hufanya mkono uonekane mkubwa kuliko ulivyo. Unaweza kumkosa mtoto anayehitaji msaada.
      - picture: arm-midpoint
        en: Bend the elbow so that the arm makes a corner. Feel the tip of the shoulder, then the tip of the elbow. Find the point halfway between them. A string folded in two can help.
        sw: Kunja kiwiko ili mkono utengeneze kona. Gusa ncha ya bega, kisha ncha ya kiwiko. Tafuta sehemu ya katikati. Uzi uliokunjwa mara mbili unaweza kukusaidia.
      - picture: arm-straight
        en: Keep your finger on that point. Now straighten the arm and let it hang loose. A bent or stiff arm is thicker, and gives the wrong number.
        sw: Weka kidole chako sehemu hiyo. Sasa nyoosha mkono na uuache ulegee. Mkono uliokunjwa au kukazwa huwa mnene zaidi, na hutoa namba isiyo sahihi.
      - picture: tape-correct
        en: This is where the tape goes. Remember the order. Left arm, bare skin, find the middle, then straighten the arm.
        sw: Hapa ndipo utepe unapowekwa. Kumbuka mpangilio. Mkono wa kushoto, bila nguo, tafuta katikati, kisha nyoosha mkono.
  - id: wrap-and-read
    title: { en: Wrap and read the tape, sw: Zungusha na usome utepe }
    slides:
      - picture: tape-correct
        en: Wrap the tape around the middle of the upper arm, with the numbers facing out. Pull gently until it lies flat on the skin all the way round.
        sw: Zungusha utepe katikati ya mkono wa juu, namba zikiwa nje. Vuta polepole hadi ulale juu ya ngozi pande zote.
      - picture: tape-tight
        isWarning: true
        en: If the skin bulges, the tape is too tight. The number will be too small, and a family may travel for nothing. Loosen it a little.
        sw: Ngozi ikituna, utepe umebana sana. Namba itakuwa ndogo mno, na familia inaweza kusafiri bure. Ulegeze kidogo.
      - picture: tape-loose
        isWarning: true
        en: If you see a gap, the tape is too loose. The number will be too big, and a thin child may seem well. Pull it in a little.
        sw: Ukiona nafasi, utepe umelegea sana. Namba itakuwa kubwa mno, na mtoto aliyekonda anaweza kuonekana mzima. Uvute kidogo.
      - picture: tape-read-window
        en: Look straight at the window while the tape is still on the arm. Read the number at the mark, to the millimetre. Do not round it. One millimetre can change the colour.
        sw: Tazama dirisha moja kwa moja utepe ukiwa bado mkononi. Soma namba kwenye alama, hadi milimita. Usikadirie. Milimita moja inaweza kubadilisha rangi.
      - picture: phone-record
        en: Record it at once. Point the camera at the window, or use the number pad. Listen to the number, and check that it matches the tape before you save.
        sw: Irekodi mara moja. Elekeza kamera kwenye dirisha, au tumia vitufe vya namba. Sikiliza namba, na uhakikishe inalingana na utepe kabla ya kuhifadhi.
      - picture: child-thin
        en: If you are not sure, measure again. If the arm is too thin for the tape, the child is red. Replace a tape that is torn or stretched.
        sw: Kama huna uhakika, pima tena. Mkono ukiwa mwembamba kuliko utepe unavyopima, mtoto ana rangi nyekundu. Badilisha utepe uliochanika au kuvutika.
quiz:
  - id: tape-position
    prompt: { en: Where does the tape go?, sw: Utepe huwekwa wapi? }
    options:
      - { picture: tape-on-wrist, en: On the wrist, sw: Kwenye kifundo cha mkono }
      - { picture: tape-correct, en: On the bare upper arm, sw: Mkono wa juu bila nguo }
      - { picture: tape-over-sleeve, en: Over the sleeve, sw: Juu ya nguo }
    correctIndex: 1
    explanation:
      en: The tape goes on bare skin, halfway between the shoulder and the elbow.
      sw: Utepe huwekwa kwenye ngozi, katikati ya bega na kiwiko.
  - id: tape-tension
    prompt: { en: Which tape gives the true number?, sw: Utepe upi unatoa namba sahihi? }
    options:
      - { picture: tape-correct, en: Flat on the skin, sw: Umelala kwenye ngozi }
      - { picture: tape-tight, en: Pulled tight, sw: Umebana }
      - { picture: tape-loose, en: Hanging loose, sw: Umelegea }
    correctIndex: 0
    explanation:
      en: The tape lies flat. It does not pinch, and it leaves no gap.
      sw: Utepe hulala kwenye ngozi. Haubani, wala hauachi nafasi.
  - id: arm-position
    prompt:
      { en: How is the arm held while you read the tape?, sw: Mkono unakuwaje unaposoma utepe? }
    options:
      - { picture: arm-midpoint, en: Bent, sw: Umekunjwa }
      - { picture: arm-straight, en: Straight and relaxed, sw: Umenyooka na kulegea }
      - { picture: child-warm, en: Wrapped in a blanket, sw: Umefunikwa kwa blanketi }
    correctIndex: 1
    explanation:
      en: Bend the arm only to find the middle. Straighten it before you measure.
      sw: Kunja mkono ili kupata katikati tu. Unyooshe kabla ya kupima.
  - id: missed-child
    prompt:
      {
        en: Which tape can make a thin child seem well?,
        sw: Utepe upi unaweza kumfanya mtoto aliyekonda aonekane mzima?,
      }
    options:
      - { picture: tape-tight, en: A tight tape, sw: Utepe uliobana }
      - { picture: tape-correct, en: A flat tape, sw: Utepe uliolala vizuri }
      - { picture: tape-loose, en: A loose tape, sw: Utepe uliolegea }
    correctIndex: 2
    explanation:
      en: A loose tape gives a number that is too big, so the child may miss treatment.
      sw: Utepe uliolegea hutoa namba kubwa mno, na mtoto anaweza kukosa matibabu.
  - id: read-colour
    prompt:
      {
        en: The tape shows 118 millimetres. Which colour is that?,
        sw: Utepe unaonyesha milimita 118. Hiyo ni rangi gani?,
      }
    options:
      - { picture: tape-red, en: Red, sw: Nyekundu }
      - { picture: tape-yellow, en: Yellow, sw: Njano }
      - { picture: tape-green, en: Green, sw: Kijani }
    correctIndex: 1
    explanation:
      en: Every number from 115 to 124 is yellow.
      sw: Kila namba kuanzia 115 hadi 124 ni njano.
