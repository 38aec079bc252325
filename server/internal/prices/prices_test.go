package prices

import (
	"context"
	"errors"
	"maps"
	"net/http/httptest"
	"testing"
	"time"

	"hahlo/server/dev/providerfake"
	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/database/databasetest"
	"hahlo/server/internal/provider/luke"
)

var (
	december = time.Date(2026, 12, 22, 12, 0, 0, 0, time.UTC)
	january  = december.AddDate(0, 1, 0)
)

type stubSource struct {
	table luke.Table
	err   error
}

func (s *stubSource) FetchTable(context.Context) (luke.Table, error) { return s.table, s.err }

func fetchFakeTable(t *testing.T, now time.Time) luke.Table {
	t.Helper()
	server := httptest.NewServer(providerfake.NewHandler(func() time.Time { return now }))
	defer server.Close()
	table, err := luke.NewClient(providerfake.NewConfig(server.URL).LukeURL).FetchTable(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	return table
}

func TestFindPriceFallsBackToEarlierMonthsAndThenTheWholeCountry(t *testing.T) {
	buildCell := func(region api.PriceRegion, period string) luke.Cell {
		return luke.Cell{Product: products[0], Period: period, Region: region, SaleType: luke.Thinning}
	}
	fallbackOrder := []luke.Cell{
		buildCell("MPKH02", "2026-11"), buildCell("MPKH02", "2026-10"), buildCell("MPKH02", "2026-09"),
		buildCell("FI", "2026-11"), buildCell("FI", "2026-10"),
	}
	for index, expected := range fallbackOrder {
		table := luke.Table{
			Periods:     []string{"2026-11", "2026-10", "2026-09", "2026-08"},
			PricesEurM3: map[luke.Cell]float64{buildCell("MPKH02", "2026-08"): 70},
		}
		for _, cell := range fallbackOrder[index:] {
			table.PricesEurM3[cell] = 70
		}

		price, _ := findPrice(table, "MPKH02", luke.Thinning, products[0])

		if price.Region != expected.Region || price.Period != expected.Period {
			t.Errorf("price = %+v, expected that of %s in %s", price, expected.Region, expected.Period)
		}
	}
}

func TestPriceWithoutAFallbackIsOmitted(t *testing.T) {
	table := fetchFakeTable(t, december)
	maps.DeleteFunc(table.PricesEurM3, func(cell luke.Cell, _ float64) bool {
		return cell.SaleType == luke.FirstThinning && cell.Assortment == api.AssortmentLog
	})

	if selected := selectPrices(table, api.PriceRegionMPKH02, luke.FirstThinning); len(selected) != 3 {
		t.Errorf("prices = %+v, expected the three pulpwood prices", selected)
	}
}

func TestRefreshStoresEveryRegionWithLukesDates(t *testing.T) {
	service := NewService(databasetest.Open(t), &stubSource{table: fetchFakeTable(t, december)}, time.Now)

	if err := service.Refresh(t.Context()); err != nil {
		t.Fatal(err)
	}

	for _, region := range luke.ListRegions() {
		priceSet, err := service.GetPriceSet(t.Context(), region)
		if err != nil || priceSet.Region != region || priceSet.Date.String() != "2026-12-17" || priceSet.Period != "2026-11" {
			t.Errorf("GetPriceSet(%s) = %+v, %v, expected 2026-11, published on 2026-12-17", region, priceSet, err)
		}
	}
}

func TestRefreshKeepsTheLastGoodPrices(t *testing.T) {
	incompleteTable := fetchFakeTable(t, january)
	maps.DeleteFunc(incompleteTable.PricesEurM3, func(cell luke.Cell, _ float64) bool { return cell.Product == products[0] })
	for name, test := range map[string]struct {
		next            stubSource
		isErrorExpected bool
		expectedPeriod  string
	}{
		"newer table":      {stubSource{table: fetchFakeTable(t, january)}, false, "2026-12"},
		"older table":      {stubSource{table: fetchFakeTable(t, december.AddDate(0, -1, 0))}, false, "2026-11"},
		"incomplete table": {stubSource{table: incompleteTable}, true, "2026-11"},
		"outage":           {stubSource{err: errors.New("timeout")}, true, "2026-11"},
	} {
		t.Run(name, func(t *testing.T) {
			source := &stubSource{table: fetchFakeTable(t, december)}
			service := NewService(databasetest.Open(t), source, time.Now)
			if err := service.Refresh(t.Context()); err != nil {
				t.Fatal(err)
			}
			*source = test.next

			refreshError := service.Refresh(t.Context())

			priceSet, _ := service.GetPriceSet(t.Context(), api.PriceRegionFI)
			if priceSet.Period != test.expectedPeriod || (refreshError != nil) != test.isErrorExpected {
				t.Errorf("got period %q after error %v, expected %q", priceSet.Period, refreshError, test.expectedPeriod)
			}
		})
	}
}

func TestPricesAreUnavailableBeforeTheFirstRefresh(t *testing.T) {
	_, err := NewService(databasetest.Open(t), &stubSource{}, time.Now).GetPriceSet(t.Context(), api.PriceRegionFI)

	if !apperror.HasCode(err, api.ErrorCodePricesUnavailable) {
		t.Errorf("error = %v, expected prices_unavailable", err)
	}
}

func TestPriceResultLeavesTheValueNullWithoutPrices(t *testing.T) {
	result, err := NewService(databasetest.Open(t), &stubSource{}, time.Now).PriceResult(t.Context(), api.StandResult{VolumeM3Ha: 200}, nil)

	if err != nil || result.ValueEurHa != nil || result.VolumeM3Ha != 200 {
		t.Errorf("got %+v, %v, expected the unpriced result", result, err)
	}
}
