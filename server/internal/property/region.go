package property

import (
	"slices"

	"hahlo/server/internal/api"
)

// findPriceRegion returns the region of the first known municipality. Åland and former
// municipalities have none, and get the whole country's prices.
func findPriceRegion(municipalityCodes ...int) api.PriceRegion {
	for _, municipalityCode := range municipalityCodes {
		for region, members := range municipalityCodesByRegion {
			if slices.Contains(members, municipalityCode) {
				return region
			}
		}
	}
	return api.PriceRegionFI
}

// municipalityCodesByRegion groups the municipalities of 2026 (Statistics Finland, CC BY 4.0) by
// Luke's price regions.
var municipalityCodesByRegion = map[api.PriceRegion][]int{
	api.PriceRegionMPKH01: { // Etelä-Suomi
		16, 18, 19, 49, 50, 51, 61, 78, 79, 81, 82, 86, 91, 92, 98, 102, 103, 106, 109, 111, 142, 149,
		165, 169, 181, 186, 202, 214, 224, 230, 235, 245, 257, 271, 284, 304, 316, 322, 398, 400, 407,
		423, 430, 433, 434, 444, 445, 480, 481, 484, 503, 504, 505, 529, 531, 538, 543, 560, 561, 576,
		577, 608, 609, 611, 616, 631, 636, 638, 680, 684, 694, 704, 710, 734, 738, 747, 753, 755, 761,
		781, 783, 833, 834, 853, 858, 886, 895, 918, 927, 981,
	},
	api.PriceRegionMPKH02: { // Keski-Suomi
		20, 77, 108, 143, 172, 177, 179, 182, 211, 216, 226, 249, 250, 256, 265, 275, 291, 312, 410,
		418, 435, 495, 500, 508, 536, 562, 581, 592, 601, 604, 619, 635, 702, 729, 790, 837, 850, 887,
		892, 908, 922, 931, 936, 980, 992,
	},
	api.PriceRegionMPKH03: { // Savo-Karjala
		90, 140, 146, 167, 171, 176, 204, 239, 260, 263, 276, 297, 309, 402, 420, 422, 426, 541, 595,
		607, 686, 687, 707, 749, 762, 778, 844, 848, 857, 915, 921, 925,
	},
	api.PriceRegionMPKH04: { // Kymi-Savo
		46, 75, 97, 153, 178, 213, 285, 286, 405, 416, 441, 489, 491, 507, 580, 593, 623, 624, 681,
		689, 700, 739, 740, 768, 831, 935,
	},
	api.PriceRegionMPKH05: { // Etelä-Pohjanmaa
		5, 10, 52, 74, 145, 151, 152, 217, 218, 231, 232, 233, 236, 272, 280, 287, 288, 300, 301, 399,
		403, 408, 421, 440, 475, 499, 545, 584, 598, 599, 743, 759, 846, 849, 893, 905, 924, 934, 946,
		989,
	},
	api.PriceRegionMPKH06: { // Pohjois-Pohjanmaa
		9, 69, 71, 72, 139, 208, 244, 317, 425, 436, 483, 494, 535, 563, 564, 625, 626, 630, 678, 691,
		746, 748, 785, 791, 859, 889, 977,
	},
	api.PriceRegionMPKH07: { // Kainuu-Koillismaa
		105, 205, 290, 305, 578, 615, 620, 697, 765, 777, 832,
	},
	api.PriceRegionMPKH08: { // Lappi
		47, 148, 240, 241, 261, 273, 320, 498, 583, 614, 683, 698, 732, 742, 751, 758, 845, 851, 854,
		890, 976,
	},
}
