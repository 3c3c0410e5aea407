package web

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/deletion"
	"bohni/server/internal/httpapi"
)

var crossOriginProtection = http.NewCrossOriginProtection()

// deletionForm is the posted form, and the data of the template that follows it.
// The token travels in the form, so the page needs no cookie.
type deletionForm struct {
	Step        string `form:"step"`
	Username    string `form:"username"`
	Password    string `form:"password"`
	OTP         string `form:"otp"`
	Token       string `form:"token"`
	MobileLast4 string `form:"mobileLast4"`

	IsResent bool             `form:"-"`
	Summary  deletion.Summary `form:"-"`
	Refusal  *refusal         `form:"-"`
}

func (p *Pages) showDeletionForm(c *gin.Context) {
	p.render(c, http.StatusOK, "deletion_password", deletionForm{})
}

// guardForm refuses a post from another site, and applies the per-address limit of sign-in.
func (p *Pages) guardForm(c *gin.Context) {
	if err := crossOriginProtection.Check(c.Request); err != nil {
		_ = c.Error(err)
		p.render(c, http.StatusForbidden, "deletion_password", deletionForm{})
		c.Abort()
		return
	}
	if isAllowed, retryAt := p.AuthLimiter.Allow(c.ClientIP()); !isAllowed {
		err := apperror.New(api.ErrorCodeRateLimited, "too many authentication requests").WithLockedUntil(retryAt)
		p.renderRefusal(c, "deletion_password", deletionForm{}, err)
		c.Abort()
	}
}

func (p *Pages) submitDeletionStep(c *gin.Context) {
	var form deletionForm
	if err := c.ShouldBind(&form); err != nil {
		form.Step = ""
	}
	switch form.Step {
	case "password":
		p.checkPassword(c, form)
	case "resend":
		p.resendOTP(c, form)
	case "otp":
		p.checkOTP(c, form)
	case "confirm":
		p.confirmDeletion(c, form)
	default:
		p.renderRefusal(c, "deletion_password", deletionForm{}, apperror.NewFieldError("step", api.FieldErrorCodeInvalid))
	}
}

func (p *Pages) checkPassword(c *gin.Context, form deletionForm) {
	step, err := p.Deletion.StartDeletion(c.Request.Context(), form.Username, form.Password)
	if err != nil {
		p.renderRefusal(c, "deletion_password", form, err)
		return
	}
	form.Token, form.MobileLast4 = step.StepToken, *step.OTPDelivery.MobileLast4
	p.render(c, http.StatusOK, "deletion_otp", form)
}

func (p *Pages) resendOTP(c *gin.Context, form deletionForm) {
	if _, err := p.Deletion.ResendOTP(c.Request.Context(), form.Token); err != nil {
		p.renderRefusal(c, "deletion_otp", form, err)
		return
	}
	form.IsResent = true
	p.render(c, http.StatusOK, "deletion_otp", form)
}

func (p *Pages) checkOTP(c *gin.Context, form deletionForm) {
	confirmationToken, err := p.Deletion.VerifyOTP(c.Request.Context(), form.Token, form.OTP)
	if err != nil {
		p.renderRefusal(c, "deletion_otp", form, err)
		return
	}
	form.Token = confirmationToken
	if form.Summary, err = p.Deletion.GetSummary(c.Request.Context(), confirmationToken); err != nil {
		p.renderRefusal(c, "deletion_password", form, err)
		return
	}
	p.render(c, http.StatusOK, "deletion_confirm", form)
}

func (p *Pages) confirmDeletion(c *gin.Context, form deletionForm) {
	var err error
	if form.Summary, err = p.Deletion.ConfirmDeletion(c.Request.Context(), form.Token); err != nil {
		p.renderRefusal(c, "deletion_password", form, err)
		return
	}
	p.render(c, http.StatusOK, "deletion_done", form)
}

// renderRefusal shows templateName with the reason for err, or the first step if the token has expired.
func (p *Pages) renderRefusal(c *gin.Context, templateName string, form deletionForm, err error) {
	_ = c.Error(err)
	coded, status := httpapi.ClassifyError(c, err)
	if coded.Code == api.ErrorCodeStepExpired {
		templateName = "deletion_password"
	}
	form.Refusal = describeRefusal(coded)
	p.render(c, status, templateName, form)
}
