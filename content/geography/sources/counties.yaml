# `codes` are the source's postal codes. `sourceName` is the GeoNames spelling, where it differs.
- { codes: [AB], name: Alba, city: { name: Alba Iulia } }
- { codes: [AR], name: Arad, city: { name: Arad } }
- { codes: [AG], name: Argeș, city: { name: Pitești } }
- { codes: [BC], name: Bacău, city: { name: Bacău } }
- { codes: [BH], name: Bihor, city: { name: Oradea } }
- { codes: [BN], name: Bistrița-Năsăud, city: { name: Bistrița } }
- { codes: [BT], name: Botoșani, city: { name: Botoșani } }
- { codes: [BV], name: Brașov, city: { name: Brașov } }
- { codes: [BR], name: Brăila, city: { name: Brăila } }
- codes: [BI]
  name: București
  description: Capitala României, înconjurată de județul Ilfov.
  city: { name: București, sourceName: Bucharest, description: Capitala României. }
- { codes: [BZ], name: Buzău, city: { name: Buzău } }
- { codes: [CS], name: Caraș-Severin, city: { name: Reșița } }
- { codes: [CL], name: Călărași, city: { name: Călărași } }
- { codes: [CJ], name: Cluj, city: { name: Cluj-Napoca } }
- { codes: [CT], name: Constanța, city: { name: Constanța } }
- { codes: [CV], name: Covasna, city: { name: Sfântu Gheorghe } }
- { codes: [DB], name: Dâmbovița, city: { name: Târgoviște } }
- { codes: [DJ], name: Dolj, city: { name: Craiova } }
- { codes: [GL], name: Galați, city: { name: Galați } }
- { codes: [GR], name: Giurgiu, city: { name: Giurgiu } }
- { codes: [GJ], name: Gorj, city: { name: Târgu Jiu } }
- { codes: [HR], name: Harghita, city: { name: Miercurea Ciuc } }
- { codes: [HD], name: Hunedoara, city: { name: Deva } }
- { codes: [IL], name: Ialomița, city: { name: Slobozia } }
- { codes: [IS], name: Iași, city: { name: Iași } }
# Textbooks give either București or Buftea as its seat, so no question asks for it.
- { codes: [IF], name: Ilfov, description: Cel mai mic județ. Înconjoară municipiul București. }
- { codes: [MM], name: Maramureș, city: { name: Baia Mare } }
- { codes: [MH], name: Mehedinți, city: { name: Drobeta-Turnu Severin } }
- { codes: [MS], name: Mureș, city: { name: Târgu Mureș } }
- { codes: [NT], name: Neamț, city: { name: Piatra Neamț } }
- { codes: [OT], name: Olt, city: { name: Slatina } }
- { codes: [PH], name: Prahova, city: { name: Ploiești } }
- { codes: [SM], name: Satu Mare, city: { name: Satu Mare } }
- { codes: [SJ], name: Sălaj, city: { name: Zalău } }
- { codes: [SB], name: Sibiu, city: { name: Sibiu } }
- { codes: [SV], name: Suceava, city: { name: Suceava } }
- { codes: [TR], name: Teleorman, city: { name: Alexandria } }
- { codes: [TM], name: Timiș, city: { name: Timișoara } }
- { codes: [TL], name: Tulcea, city: { name: Tulcea } }
- { codes: [VS], name: Vaslui, city: { name: Vaslui } }
- { codes: [VL], name: Vâlcea, city: { name: Râmnicu Vâlcea } }
- { codes: [VN], name: Vrancea, city: { name: Focșani } }
